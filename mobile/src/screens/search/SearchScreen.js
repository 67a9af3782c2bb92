import Screen from '../../components/Screen';

const SearchScreen = () => <Screen title="Search" />;

export default SearchScreen;
