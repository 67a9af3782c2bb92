import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../../rules/money.js';
import AppText from '../../components/AppText';
import Shelf from '../../components/Shelf';
import Touchable from '../../components/Touchable';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { colors, radius, space } from '../../styles';
import { unitPriceText } from '../../utils/offerText';
import { joinFacts } from '../../utils/text';

function priceText({ price, unitPrice, old }, current) {
  if (price === null) return current ? 'This pack' : 'See prices';
  return joinFacts(unitPriceText(unitPrice) ?? formatRupees(price), old && 'old price');
}

/** The pack on show comes first. */
const PackChips = ({ packs }) => {
  const openProduct = useOpenProduct({ replace: true });

  const renderPack = (pack, index) => {
    const current = index === 0;
    const size = pack.product.packSize || 'Other pack';
    const verdict = pack.bestValue && 'Best value';
    const price = priceText(pack, current);
    return (
      <Touchable
        key={pack.product.id}
        testID="pack"
        label={joinFacts(size, verdict, price, current && 'Shown now')}
        onPress={() => !current && openProduct(pack.product)}
        style={[styles.chip, current && styles.current]}
      >
        <View style={styles.size}>
          <AppText variant="caption" strong color={current ? colors.accentPressed : colors.text}>
            {size}
          </AppText>
          {verdict && (
            <AppText variant="small" strong color={colors.good}>
              {verdict}
            </AppText>
          )}
        </View>
        <AppText variant="small" color={colors.secondaryOnTint}>
          {price}
        </AppText>
      </Touchable>
    );
  };

  return <Shelf>{packs.map(renderPack)}</Shelf>;
};

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minWidth: 96,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  size: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});

export default PackChips;
