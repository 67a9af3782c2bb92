import { StyleSheet, View } from 'react-native';
import { storeName } from '../../../../rules/stores.js';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import IconButton from '../../components/IconButton';
import { SAMPLE_NOTICE } from '../../config/wording';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles';
import {
  etaText,
  feeText,
  momentText,
  servingPriceText,
  unitPriceText,
} from '../../utils/offerText';
import { capitalise, joinFacts } from '../../utils/text';
import OfferPrice from './OfferPrice';
import StoreMark from './StoreMark';

const factsOf = (offer, pin) => ({
  'Listed as': offer.title,
  Delivery: offer.inStock ? capitalise(etaText(offer)) : 'Out of stock',
  Fees: feeText(offer) ?? 'Not known; checkout may add some',
  'Unit price': joinFacts(unitPriceText(offer.unitPrice), servingPriceText(offer.unitPrice)),
  'Price for': { pin: `PIN ${pin}`, city: 'Your city', country: 'All of India' }[offer.scope],
  [offer.stale ? 'Old price from' : 'Price as of']: momentText(offer.fetchedAt),
});

/** Everything known about one offer. */
const OfferDialog = ({ offer, pin, onGo, onClose }) => {
  const { largeText } = useLayout();

  if (!offer) return null;
  const store = storeName(offer.storeId);
  const facts = Object.entries(factsOf(offer, pin)).filter(([, value]) => value);

  const handleGo = () => {
    onClose();
    onGo(offer);
  };

  return (
    <Dialog
      visible
      label={`Offer from ${store}`}
      onClose={onClose}
      footer={<Button title="Go to store" icon="open-outline" onPress={handleGo} />}
    >
      <View style={styles.top}>
        <StoreMark storeId={offer.storeId} />
        <AppText variant="section" heading={2} style={styles.grow}>
          {store}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      {offer.sample && <Badge title={SAMPLE_NOTICE} tone="warning" icon="flask" />}
      <OfferPrice offer={offer} variant="title" inline />
      {facts.map(([name, value]) => (
        <View key={name} style={!largeText && styles.fact}>
          <AppText variant="caption" color={colors.secondary} style={!largeText && styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
      {offer.notices.map((notice) => (
        <AppText key={notice} variant="small" color={colors.secondary}>
          {notice}
        </AppText>
      ))}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.sm,
    marginRight: -space.md,
  },
  grow: { flex: 1 },
  value: { flexShrink: 1 },
  fact: { flexDirection: 'row', gap: space.sm },
  name: { width: '30%', flexShrink: 0 },
});

export default OfferDialog;
