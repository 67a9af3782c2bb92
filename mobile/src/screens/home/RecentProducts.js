import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProductImage from '../../components/ProductImage';
import SectionTitle from '../../components/SectionTitle';
import Shelf from '../../components/Shelf';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { colors, space } from '../../styles';
import { productTitle } from '../../utils/text';

const RecentProducts = ({ products }) => {
  const openProduct = useOpenProduct();

  return (
    <>
      <SectionTitle>Recently viewed</SectionTitle>
      <Shelf>
        {products.map((product) => (
          <Card
            key={product.id}
            testID="recent-product"
            label={productTitle(product)}
            onPress={() => openProduct(product)}
            style={styles.card}
          >
            <ProductImage product={product} size={44} />
            <AppText variant="caption" strong numberOfLines={3} style={styles.name}>
              {product.name}
            </AppText>
            <AppText variant="small" color={colors.secondary}>
              {product.packSize}
            </AppText>
          </Card>
        ))}
      </Shelf>
    </>
  );
};

const styles = StyleSheet.create({
  card: { width: 148, padding: space.md },
  name: { marginTop: space.sm },
});

export default RecentProducts;
