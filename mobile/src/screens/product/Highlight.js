import { StyleSheet, View } from 'react-native';
import { formatRupees } from '../../../../rules/money.js';
import { isFast } from '../../../../rules/offers.js';
import { storeName } from '../../../../rules/stores.js';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Touchable from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles';
import { deliveredPriceText, feeText, hasFee } from '../../utils/offerText';
import { unbrokenTimes } from '../../utils/text';
import Placeholder from './Placeholder';

/** Half of the highlights card. With no offer it shows its `note`, or else waits. */
const Highlight = ({ title, tone, icon, offer, line, note, onPress }) => {
  const { narrow, largeText } = useLayout();
  const cell = [styles.cell, !largeText && styles.half];

  if (!offer) {
    return (
      <View style={cell}>
        <Badge title={title} icon={icon} />
        {note ? (
          <AppText variant="caption" color={colors.secondary} style={styles.first}>
            {note}
          </AppText>
        ) : (
          <Placeholder widths={['50%', '80%', '65%', '40%']} />
        )}
      </View>
    );
  }

  const price = formatRupees(offer.price);
  const store = storeName(offer.storeId);
  const fee = hasFee(offer) ? deliveredPriceText(offer) : (feeText(offer) ?? 'Fees may apply');
  return (
    <Touchable
      label={`${title}: ${price}, ${store}. ${line}. ${fee}. Show details`}
      onPress={() => onPress(offer)}
      style={cell}
      pressedStyle={styles.pressed}
    >
      <Badge title={title} tone={tone} icon={icon} />
      <AppText variant="title" style={styles.first}>
        {price}
      </AppText>
      <AppText variant="caption" strong>
        {store}
      </AppText>
      <AppText
        variant={narrow ? 'small' : 'caption'}
        color={isFast(offer) ? colors.accentPressed : colors.secondary}
      >
        {unbrokenTimes(line)}
      </AppText>
      <AppText
        variant="small"
        strong={hasFee(offer)}
        color={hasFee(offer) ? colors.warning : colors.secondary}
      >
        {fee}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // As tall while it waits as with an offer, so that the rows below stay put.
  cell: { minHeight: 134, padding: space.md, paddingRight: space.xs },
  half: { flex: 1 },
  pressed: { backgroundColor: colors.fill },
  first: { marginTop: space.xs },
});

export default Highlight;
