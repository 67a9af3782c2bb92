import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../../rules/money.js';
import AppText from '../../components/AppText';
import Shelf from '../../components/Shelf';
import Touchable from '../../components/Touchable';
import { useOpenProduct } from '../../hooks/useOpenProduct';
import { colors, radius, space } from '../../styles';
import { unitPriceText } from '../../utils/offerText';
import { joinFacts } from '../../utils/text';

function priceText({ price, unitPrice, old }) {
  if (price === null) return 'No price yet';
  return joinFacts(unitPriceText(unitPrice) ?? formatRupees(price), old && 'old price');
}

/** The pack on show comes first. */
const PackChips = ({ packs }) => {
  const openProduct = useOpenProduct({ replace: true });

  return (
    <Shelf>
      {packs.map((pack, index) => {
        const current = index === 0;
        const size = pack.product.packSize || 'Other pack';
        return (
          <Touchable
            key={pack.product.id}
            testID="pack"
            label={joinFacts(
              size,
              priceText(pack),
              pack.bestValue && 'Best value',
              current && 'Shown now',
            )}
            onPress={() => !current && openProduct(pack.product)}
            style={[styles.chip, current && styles.current]}
          >
            <AppText variant="caption" strong color={current ? colors.accentPressed : colors.text}>
              {size}
            </AppText>
            <View style={styles.price}>
              <AppText variant="small" color={colors.secondaryOnTint}>
                {priceText(pack)}
              </AppText>
              {pack.bestValue && (
                <AppText variant="small" strong color={colors.good}>
                  Best value
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </Shelf>
  );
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
  price: { flexDirection: 'row', gap: space.xs },
});

export default PackChips;
