import { usePin } from '../../state/profileStore';
import ProductDetail from './ProductDetail';

const ProductScreen = ({ route }) => {
  const pin = usePin();
  const { productId } = route.params;

  // A new key starts from nothing, so no price outlives the product or the PIN that it was for.
  return pin && <ProductDetail key={`${productId} ${pin}`} productId={productId} pin={pin} />;
};

export default ProductScreen;
