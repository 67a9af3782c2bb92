import { Text } from 'react-native';

const GuideScreen = () => <Text>Guide</Text>;

export default GuideScreen;
