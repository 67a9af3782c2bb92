import { useNavigation } from '@react-navigation/native';
import { useLibraryStore } from '../state/libraryStore';

/**
 * Opens Product Detail, which finds the product among the recently viewed and so is drawn without
 * waiting for the server. With `replace` it takes the place of the current screen.
 */
export function useOpenProduct({ replace = false } = {}) {
  const navigation = useNavigation();

  return (product) => {
    useLibraryStore.getState().noteView(product);
    navigation[replace ? 'replace' : 'navigate']('Product', { productId: product.id });
  };
}
