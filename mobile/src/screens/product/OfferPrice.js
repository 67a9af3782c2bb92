import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../../rules/money.js';
import { isBuyable } from '../../../../rules/offers.js';
import AppText from '../../components/AppText';
import { colors, space } from '../../styles';
import { discountText } from '../../utils/offerText';

/** The price over its MRP and discount; or, `inline`, all in a row. */
const OfferPrice = ({ offer, inline }) => {
  const discount = discountText(offer);
  const live = isBuyable(offer);

  return (
    <View style={inline ? styles.row : styles.stack}>
      <AppText variant="price" color={live ? colors.accent : colors.secondary}>
        {formatRupees(offer.price)}
      </AppText>
      {offer.mrp > offer.price && (
        <View style={styles.row}>
          <AppText variant="small" color={colors.secondary}>
            MRP{' '}
            <AppText variant="small" color={colors.secondary} style={styles.struck}>
              {formatRupees(offer.mrp)}
            </AppText>
          </AppText>
          {discount && (
            <AppText variant="small" strong color={live ? colors.good : colors.secondary}>
              {discount}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  struck: { textDecorationLine: 'line-through' },
});

export default OfferPrice;
