import { Text } from 'react-native';

const SettingsScreen = () => <Text>Settings</Text>;

export default SettingsScreen;
