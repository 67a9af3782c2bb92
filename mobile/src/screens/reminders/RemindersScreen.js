import { Text } from 'react-native';

const RemindersScreen = () => <Text>Reminders</Text>;

export default RemindersScreen;
