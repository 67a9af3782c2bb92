import { View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ProductRow from '../../components/ProductRow';
import { colors } from '../../styles';

const SOURCES = {
  notes: { title: 'From our notes, not AI', icon: 'document-text' },
  model: { title: 'Written by AI, and can be wrong', icon: 'sparkles' },
};

const Answer = ({ source, summary, nutrients, products, unresolvedNames }) => (
  <>
    <Badge {...(SOURCES[source] ?? SOURCES.model)} />
    <AppText>{summary}</AppText>

    {nutrients.length > 0 && (
      <AppText variant="caption" strong heading={3} color={colors.secondary}>
        Nutrients
      </AppText>
    )}
    {nutrients.map(({ name, reason }, index) => (
      <View key={index}>
        <AppText strong>{name}</AppText>
        <AppText variant="caption" color={colors.secondaryOnTint}>
          {reason}
        </AppText>
      </View>
    ))}

    {products.length + unresolvedNames.length > 0 && (
      <AppText variant="caption" strong heading={3} color={colors.secondary}>
        Examples to compare
      </AppText>
    )}
    {products.map((product) => (
      <ProductRow key={product.id} product={product} />
    ))}
    {unresolvedNames.length > 0 && (
      <AppText variant="caption" color={colors.secondaryOnTint}>
        Not in our catalogue: {unresolvedNames.join(', ')}
      </AppText>
    )}
  </>
);

export default Answer;
