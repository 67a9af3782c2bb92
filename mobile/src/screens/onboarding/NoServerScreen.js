import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';

const NoServerScreen = () => (
  <Screen>
    <EmptyState
      icon="server-outline"
      title="This build has no server address"
      message="Set EXPO_PUBLIC_API_URL to the price server's address, then build the app again with --clear."
    />
  </Screen>
);

export default NoServerScreen;
