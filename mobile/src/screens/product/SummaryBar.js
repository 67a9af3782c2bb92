import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../../rules/money.js';
import { storeName } from '../../../../rules/stores.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Touchable from '../../components/Touchable';
import { colors, radius, shadows, space } from '../../styles';
import { etaText, feeText, hasFee } from '../../utils/offerText';
import { joinFacts } from '../../utils/text';

// The bar covers the list, so its text grows less than the rest; the row holds the same facts.
const MAX_TEXT_SCALE = 1.3;

const SummaryBar = ({ offer, title, onGo, onInspect }) => {
  const store = storeName(offer.storeId);
  const price = formatRupees(offer.price);
  const heading = joinFacts(title, store);
  // A known fee changes what the shopper pays, so it comes before the delivery time.
  const note = hasFee(offer) ? feeText(offer) : etaText(offer);

  return (
    <View testID="summary-bar" style={styles.bar}>
      <Touchable
        label={`Best offer. ${heading}: ${price} ${note}. Show details`}
        onPress={() => onInspect(offer)}
        style={styles.words}
      >
        <AppText
          variant="small"
          color={colors.secondaryOnDark}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {heading}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="price" color={colors.onDark} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {price}
          </AppText>
          <AppText variant="small" color={colors.onDark} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {note}
          </AppText>
        </View>
      </Touchable>
      <Button
        title="Go to store"
        label={`Go to store with the best offer: ${store}`}
        variant="light"
        compact
        onPress={() => onGo(offer)}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingRight: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.bar,
    backgroundColor: colors.bar,
    ...shadows.floating,
  },
  words: { flex: 1, justifyContent: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  button: { maxWidth: '42%' },
});

export default SummaryBar;
