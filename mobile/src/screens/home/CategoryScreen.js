import Screen from '../../components/Screen';

const CategoryScreen = () => <Screen title="Category" />;

export default CategoryScreen;
