import Screen from '../../components/Screen';

const HomeScreen = () => <Screen title="Home" />;

export default HomeScreen;
