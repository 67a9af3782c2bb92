import Screen from '../../components/Screen';

const ProductScreen = () => <Screen title="Product" />;

export default ProductScreen;
