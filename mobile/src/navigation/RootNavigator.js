import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { APP_NAME } from '../config/wording';
import CategoryScreen from '../screens/home/CategoryScreen';
import PinEntryScreen from '../screens/onboarding/PinEntryScreen';
import ProductScreen from '../screens/product/ProductScreen';
import ReminderEditorScreen from '../screens/reminders/ReminderEditorScreen';
import ScannerScreen from '../screens/search/ScannerScreen';
import { useIsSetUp } from '../state/profileStore';
import { colors } from '../styles';
import { linking } from './linking';
import TabNavigator from './TabNavigator';

// Phones have this on already. On the web it takes hidden tabs out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Stack = createStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
};
const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
};

const RootNavigator = () => {
  const isSetUp = useIsSetUp();

  return (
    <NavigationContainer linking={linking} theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        // A link opened before there is a PIN is followed once there is one.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
      >
        {isSetUp ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="PinEntry" component={PinEntryScreen} />
            <Stack.Screen name="Category" component={CategoryScreen} />
            <Stack.Screen name="Product" component={ProductScreen} />
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={PinEntryScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
