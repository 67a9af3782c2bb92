import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import GuideScreen from '../screens/guide/GuideScreen';
import HomeScreen from '../screens/home/HomeScreen';
import RemindersScreen from '../screens/reminders/RemindersScreen';
import SearchScreen from '../screens/search/SearchScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import { colors, space, typography } from '../styles';

const Tab = createBottomTabNavigator();

const BAR_HEIGHT = 58;
const TABS = [
  ['Home', HomeScreen, 'home'],
  ['Search', SearchScreen, 'search'],
  ['Guide', GuideScreen, 'sparkles'],
  ['Reminders', RemindersScreen, 'alarm'],
  ['Settings', SettingsScreen, 'settings'],
];

const TabNavigator = () => {
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          ...typography.small,
          fontFamily: 'System',
          fontWeight: '500',
          // "Reminders" needs the item's padding too at 320 dp.
          maxWidth: '130%',
          marginHorizontal: -space.xs,
        },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopColor: colors.hairline },
      }}
    >
      {TABS.map(([name, component, icon]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
