import { Text } from 'react-native';

const ReminderEditorScreen = () => <Text>ReminderEditor</Text>;

export default ReminderEditorScreen;
