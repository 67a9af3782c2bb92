import { StyleSheet } from 'react-native';
import { storeName } from '../../../../rules/stores.js';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors } from '../../styles';
import { discountText, feeText, hasFee, momentText, unitPriceText } from '../../utils/offerText';
import { joinFacts } from '../../utils/text';
import Mrp from './Mrp';

/** An offer's small print. A tap shows all of it, with any notices that the store requires. */
const OfferFacts = ({ offer, withMrp, onPress, style }) => {
  const inStock = offer.inStock && (offer.stale ? 'Was in stock' : 'In stock');
  const fee = feeText(offer);
  const facts = joinFacts(unitPriceText(offer.unitPrice), inStock);
  const discount = withMrp && discountText(offer);
  const details = `Details from ${storeName(offer.storeId)}`;
  const asOf = offer.notices.length > 0 && `As of ${momentText(offer.fetchedAt)}`;

  return (
    <Touchable
      label={joinFacts(discount, fee, facts, offer.title, asOf, details)}
      onPress={() => onPress(offer)}
      style={[styles.facts, style]}
    >
      {withMrp && <Mrp offer={offer} />}
      {fee && (
        <AppText variant="small" strong color={hasFee(offer) ? colors.warning : colors.good}>
          {fee}
        </AppText>
      )}
      {facts !== '' && (
        <AppText variant="small" color={colors.text}>
          {facts}
        </AppText>
      )}
      <AppText variant="small" color={colors.secondary} numberOfLines={2}>
        {offer.title}
      </AppText>
      {asOf && (
        <AppText variant="small" color={colors.secondary}>
          {asOf}{' '}
          <AppText variant="small" strong color={colors.accent}>
            Details
          </AppText>
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  facts: { justifyContent: 'center' },
});

export default OfferFacts;
