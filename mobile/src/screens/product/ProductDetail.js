import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import Unreachable from '../../components/Unreachable';
import { useComparison } from '../../hooks/useComparison';
import { useNow } from '../../hooks/useNow';
import { useProduct } from '../../hooks/useProduct';
import { searchByName } from '../../navigation/searchByName';
import Comparison from './Comparison';

/** Asks for the product and its offers side by side, and stands in until the product is known. */
const ProductDetail = ({ productId, pin }) => {
  const navigation = useNavigation();
  const now = useNow();
  const { product, failure, retry } = useProduct(productId, pin);
  const comparison = useComparison(productId, pin, now);

  const name = product?.name;
  useEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  const handleRefresh = () => {
    retry();
    comparison.refresh();
  };

  if (product)
    return <Comparison {...{ product, pin, now, comparison }} onRefresh={handleRefresh} />;
  return (
    <Screen title="Product" onBack={navigation.goBack}>
      {!failure && <Spinner label="Loading the product" />}
      {failure === 'unreachable' && <Unreachable onRetry={handleRefresh} />}
      {failure && failure !== 'unreachable' && (
        <EmptyState
          icon="help-circle-outline"
          title="Product not found"
          message="This link may be out of date."
          action={searchByName(navigation)}
        />
      )}
    </Screen>
  );
};

export default ProductDetail;
