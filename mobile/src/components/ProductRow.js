import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useOpenProduct } from '../hooks/useOpenProduct';
import { colors, space } from '../styles';
import { listPriceText } from '../utils/listPrice';
import { joinFacts } from '../utils/text';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import ProductImage from './ProductImage';

/**
 * A product's card, which opens Product Detail. A list that shows prices passes `now`, and must
 * itself say when they are samples; without `now` the row shows no price.
 */
const ProductRow = ({ product, now, onOpen, style }) => {
  const openProduct = useOpenProduct();
  const { cramped } = useLayout();
  const price = now && listPriceText(product, now);
  const facts = joinFacts(product.packSize, product.brand);

  const handlePress = () => {
    openProduct(product);
    onOpen?.(product);
  };

  return (
    <Card
      testID="product-row"
      label={[product.name, facts, price?.figure, price?.note].filter(Boolean).join(', ')}
      onPress={handlePress}
      style={[styles.row, style]}
    >
      <ProductImage product={product} />
      <View style={styles.words}>
        <AppText strong>{product.name}</AppText>
        <AppText variant="caption" color={colors.secondary}>
          {facts}
        </AppText>
        {Boolean(price) && (
          <View style={styles.price}>
            {price.figure && (
              <AppText variant="price" color={price.old ? colors.secondary : colors.accent}>
                {price.figure}
              </AppText>
            )}
            <AppText variant="small" color={price.old ? colors.warning : colors.secondary}>
              {price.note}
            </AppText>
          </View>
        )}
      </View>
      {!cramped && <Icon name="chevron-forward" size={18} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
  // As tall with no price as with one, so that rows stay put while prices arrive.
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: 26,
  },
});

export default memo(ProductRow);
