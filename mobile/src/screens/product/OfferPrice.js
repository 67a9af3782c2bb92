import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../../rules/money.js';
import { isBuyable } from '../../../../rules/offers.js';
import AppText from '../../components/AppText';
import { colors, space } from '../../styles';
import Mrp from './Mrp';

/** The price over its MRP and discount; or, `inline`, all in a row. `bare` is the price alone. */
const OfferPrice = ({ offer, inline, bare, variant = 'price' }) => (
  <View style={inline ? styles.row : styles.stack}>
    <AppText variant={variant} color={isBuyable(offer) ? colors.accent : colors.secondary}>
      {formatRupees(offer.price)}
    </AppText>
    {!bare && <Mrp offer={offer} />}
  </View>
);

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-end' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});

export default OfferPrice;
