import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ProductImage from '../../components/ProductImage';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles';
import { categoryName, countOf, joinFacts } from '../../utils/text';

const ProductSummary = ({ product }) => {
  const navigation = useNavigation();
  const { tablet } = useLayout();
  const { id, name, brand, packSize, servings, categoryId } = product;

  return (
    <View>
      <View style={styles.product}>
        <ProductImage product={product} size={tablet ? 88 : 56} />
        <View style={styles.grow}>
          <AppText variant={tablet ? 'title' : 'section'} heading={1}>
            {name}
          </AppText>
          <AppText variant="caption">
            {joinFacts(packSize, servings && countOf(servings, 'serving'))}
          </AppText>
          <AppText variant="small" color={colors.secondary}>
            {joinFacts(brand, categoryName(categoryId))}
          </AppText>
        </View>
      </View>
      <View style={styles.notes}>
        <Button
          title="Add reminder"
          icon="alarm-outline"
          variant="plain"
          compact
          onPress={() => navigation.navigate('ReminderEditor', { productId: id, name })}
          style={styles.reminder}
        />
        {product.isMedicine && (
          <View style={styles.prescription}>
            <Icon name="document-text-outline" size={14} color={colors.warning} />
            <AppText variant="small" color={colors.warning} style={styles.shrink}>
              Store may require a prescription
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  grow: { flex: 1, alignSelf: 'center' },
  shrink: { flexShrink: 1 },
  notes: {
    flexDirection: 'row',
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -space.md,
  },
  reminder: { marginLeft: -space.md },
  prescription: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    flexShrink: 1,
    paddingVertical: space.sm,
  },
});

export default ProductSummary;
