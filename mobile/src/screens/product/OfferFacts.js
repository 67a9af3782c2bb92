import { StyleSheet } from 'react-native';
import { storeName } from '../../../../rules/stores.js';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors } from '../../styles';
import { feeText, momentText, unitPriceText } from '../../utils/offerText';
import { joinFacts } from '../../utils/text';

/** An offer's small print. A tap shows all of it, with any notices that the store requires. */
const OfferFacts = ({ offer, onPress, style }) => {
  const inStock = offer.inStock && (offer.stale ? 'Was in stock' : 'In stock');
  const facts = joinFacts(feeText(offer), unitPriceText(offer.unitPrice), inStock);
  const asOf = offer.notices.length > 0 && `As of ${momentText(offer.fetchedAt)}`;

  return (
    <Touchable
      label={joinFacts(facts, offer.title, asOf, `Details from ${storeName(offer.storeId)}`)}
      onPress={() => onPress(offer)}
      style={[styles.facts, style]}
    >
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
