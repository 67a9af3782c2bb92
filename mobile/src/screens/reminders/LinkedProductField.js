import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import { useLibraryStore } from '../../state/libraryStore';
import { colors, space } from '../../styles';
import { NAME_MAX_LENGTH } from '../../utils/reminders/fields';
import { productTitle } from '../../utils/text';
import FieldGroup from './FieldGroup';

/** Links the reminder to a saved or recently viewed product, and opens that product's prices. */
const LinkedProductField = ({ values: { name, productId, productName }, onChange }) => {
  const navigation = useNavigation();
  const { saved, recent } = useLibraryStore();
  const [choosing, setChoosing] = useState(false);
  const choices = [
    ...new Map([...saved, ...recent].map(({ product }) => [product.id, product])).values(),
  ];
  const linkedTitle = productName ?? 'Linked product';

  const handleChoose = (product) => {
    setChoosing(false);
    onChange({
      productId: product.id,
      productName: productTitle(product),
      name: name || product.name.slice(0, NAME_MAX_LENGTH),
    });
  };

  return (
    <FieldGroup label="Linked product (optional)">
      {productId ? (
        <>
          <Card
            label={`${linkedTitle}, see prices`}
            onPress={() => navigation.navigate('Product', { productId })}
            style={[styles.product, styles.linked]}
          >
            <AppText>{linkedTitle}</AppText>
            <AppText variant="caption" strong color={colors.accent}>
              See prices
            </AppText>
          </Card>
          <IconButton
            icon="close"
            size={20}
            color={colors.secondary}
            label="Unlink product"
            onPress={() => onChange({ productId: null, productName: null })}
          />
        </>
      ) : (
        <Button
          title="Link a product"
          icon="link"
          variant="secondary"
          compact
          onPress={() => setChoosing(true)}
        />
      )}
      <Dialog visible={choosing} label="Link a product" onClose={() => setChoosing(false)}>
        <SectionTitle>Link a product</SectionTitle>
        <AppText variant="caption" color={colors.secondary}>
          Products that you have saved or viewed appear here. You can also tap “Add reminder” on any
          product.
        </AppText>
        {choices.map((product) => (
          <Card
            key={product.id}
            label={productTitle(product)}
            onPress={() => handleChoose(product)}
            style={styles.product}
          >
            <AppText>{productTitle(product)}</AppText>
          </Card>
        ))}
        <Button title="Cancel" variant="neutral" onPress={() => setChoosing(false)} />
      </Dialog>
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  product: { padding: space.md },
  linked: { flex: 1 },
});

export default LinkedProductField;
