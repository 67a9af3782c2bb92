import { StyleSheet } from 'react-native';
import { formatRupees } from '../../../../rules/money.js';
import { isBuyable } from '../../../../rules/offers.js';
import AppText from '../../components/AppText';
import { colors } from '../../styles';
import { discountText } from '../../utils/offerText';

/** The MRP and the discount, where the price is below it. */
const Mrp = ({ offer }) => {
  if (!(offer.mrp > offer.price)) return null;
  const discount = discountText(offer);

  return (
    <AppText variant="small" color={colors.secondary}>
      MRP{' '}
      <AppText variant="small" color={colors.secondary} style={styles.struck}>
        {formatRupees(offer.mrp)}
      </AppText>
      {discount && (
        <AppText variant="small" strong color={isBuyable(offer) ? colors.good : colors.secondary}>
          {` ${discount}`}
        </AppText>
      )}
    </AppText>
  );
};

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});

export default Mrp;
