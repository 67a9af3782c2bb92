import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { API_URL } from './src/config/server';
import { useOfferExpiry } from './src/hooks/useOfferExpiry';
import { useOutboundDelivery } from './src/hooks/useOutboundDelivery';
import { useReminderUpkeep } from './src/hooks/useReminderUpkeep';
import { useStartUp } from './src/hooks/useStartUp';
import RootNavigator from './src/navigation/RootNavigator';
import NoServerScreen from './src/screens/onboarding/NoServerScreen';
import { colors } from './src/styles';

/** Mounted once storage has loaded, so nothing below it sees a store half read. */
const LoadedApp = () => {
  useReminderUpkeep();
  useOutboundDelivery();
  useOfferExpiry();

  return <RootNavigator />;
};

const App = () => {
  const ready = useStartUp();

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary>
          {ready && (API_URL === null ? <NoServerScreen /> : <LoadedApp />)}
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});

export default App;
