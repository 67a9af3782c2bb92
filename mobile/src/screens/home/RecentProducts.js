import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ProductImage from '../../components/ProductImage';
import SectionTitle from '../../components/SectionTitle';
import Shelf from '../../components/Shelf';
import { useLayout } from '../../hooks/useLayout';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { colors, space } from '../../styles';
import { productTitle } from '../../utils/text';

const CARD_WIDTH = 240;

const RecentProducts = ({ products }) => {
  const openProduct = useOpenProduct();
  const { width, fontScale } = useLayout();
  const cardWidth = Math.min(CARD_WIDTH * fontScale, width - 3 * space.side);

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
            style={[styles.card, { width: cardWidth }]}
          >
            <ProductImage product={product} size={44} />
            <View style={styles.words}>
              <AppText variant="caption" strong numberOfLines={3}>
                {product.name}
              </AppText>
              <AppText variant="small" color={colors.secondary}>
                {product.packSize}
              </AppText>
            </View>
          </Card>
        ))}
      </Shelf>
    </>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});

export default RecentProducts;
