import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBuyable, isFast } from '../../../../rules/offers.js';
import { storeName } from '../../../../rules/stores.js';
import { ageLabel } from '../../../../rules/time.js';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useLayout } from '../../hooks/useLayout';
import { colors, sizes, space } from '../../styles';
import { etaText } from '../../utils/offerText';
import OfferFacts from './OfferFacts';
import OfferPrice from './OfferPrice';
import StoreMark from './StoreMark';

const OfferRow = ({ offer, now, isCheapest, isFastest, partial, onGo, onInspect }) => {
  const { width, narrow, largeText } = useLayout();
  const store = storeName(offer.storeId);
  const badged = isCheapest || isFastest || offer.stale;
  const quick = isBuyable(offer) && isFast(offer);
  const soFar = partial ? ' so far' : '';
  const oneLine = !largeText && width >= sizes.page;

  const seller = (
    <>
      <StoreMark storeId={offer.storeId} muted={!offer.inStock} />
      <View style={styles.store}>
        <AppText strong heading={2} color={offer.inStock ? colors.text : colors.secondary}>
          {store}
        </AppText>
        <AppText
          variant="caption"
          strong={quick}
          color={quick ? colors.accentPressed : colors.secondary}
        >
          {offer.inStock ? etaText(offer) : 'Out of stock'}
        </AppText>
      </View>
    </>
  );
  const facts = (
    <OfferFacts
      offer={offer}
      withMrp={narrow}
      onPress={onInspect}
      style={!largeText && styles.facts}
    />
  );
  const go = (
    <Button
      title="Go to store"
      label={`Go to store: ${store}`}
      variant={offer.inStock ? 'secondary' : 'neutral'}
      compact
      onPress={() => onGo(offer)}
    />
  );

  return (
    <Card
      testID="offer"
      style={[styles.card, badged && styles.badged, !offer.inStock && styles.soldOut]}
    >
      {badged && (
        <View style={styles.badges}>
          {isCheapest && <Badge title={`Cheapest${soFar}`} tone="good" icon="pricetag" />}
          {isFastest && <Badge title={`Fastest${soFar}`} tone="accent" icon="flash" />}
          {offer.stale && (
            <Badge title={`Updated ${ageLabel(offer.fetchedAt, now)}`} tone="warning" icon="time" />
          )}
        </View>
      )}
      {oneLine ? (
        <View style={styles.line}>
          <View style={[styles.top, styles.storeColumn]}>{seller}</View>
          {facts}
          <View style={styles.priceColumn}>
            <OfferPrice offer={offer} />
          </View>
          {go}
        </View>
      ) : (
        <>
          <View style={styles.top}>
            {seller}
            {!largeText && <OfferPrice offer={offer} bare={narrow} />}
          </View>
          {largeText && <OfferPrice offer={offer} inline />}
          <View style={largeText ? styles.stacked : styles.bottom}>
            {facts}
            {go}
          </View>
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.md },
  // Badges sit astride the card's top edge.
  badged: { marginTop: space.xs },
  soldOut: { backgroundColor: colors.page },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: -space.xl,
    marginBottom: -space.xxs,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  store: { flex: 1 },
  bottom: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  storeColumn: { width: 176 },
  priceColumn: { minWidth: 116 },
  stacked: { gap: space.sm },
  facts: { flex: 1 },
});

export default memo(OfferRow);
