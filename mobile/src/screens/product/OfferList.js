import { StyleSheet, View } from 'react-native';
import { FAST_MINUTES } from '../../../../rules/eta.js';
import { formatRupees } from '../../../../rules/money.js';
import { storeName } from '../../../../rules/stores.js';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import SectionTitle from '../../components/SectionTitle';
import { colors, space } from '../../styles';
import { etaText } from '../../utils/offerText';
import { explainNoOffers } from '../../utils/storeReasons';
import OfferControls from './OfferControls';
import OfferRow from './OfferRow';
import Placeholder from './Placeholder';

function nothingFastText(next) {
  const none = `None of these offers arrives within ${FAST_MINUTES} min.`;
  if (!next) return none;
  const offer = `${storeName(next.storeId)}, ${etaText(next)}, at ${formatRupees(next.price)}`;
  return `${none} Next fastest: ${offer}.`;
}

const OfferList = ({ view, rows, choice, onChoose, onRefresh, ...offerActions }) => {
  const hasOffers = view.offers.length > 0;

  if (!hasOffers && !view.loading) {
    const { canRetry, ...words } = explainNoOffers(view);
    return (
      <EmptyState {...words} action={canRetry && { title: 'Try again', onPress: onRefresh }} />
    );
  }

  const renderRow = (offer) => (
    <OfferRow
      key={offer.storeId}
      offer={offer}
      now={view.now}
      isCheapest={offer === view.cheapest}
      isFastest={offer === view.fastest}
      partial={view.partial}
      {...offerActions}
    />
  );

  return (
    <View style={styles.list}>
      <OfferControls {...{ view, choice, onChoose, onRefresh }} />
      {choice.fastOnly && !rows.best && !view.loading && (
        <Banner
          icon="time"
          action={{ title: 'Show all', onPress: () => onChoose({ ...choice, fastOnly: false }) }}
        >
          {nothingFastText(rows.nextFastest)}
        </Banner>
      )}
      {rows.current.map(renderRow)}
      {view.loading && view.partial && (
        <Card>
          <Placeholder widths={['45%', '70%', '55%']} />
        </Card>
      )}
      {rows.stale.length > 0 && (
        <View>
          <SectionTitle>Older prices</SectionTitle>
          <AppText variant="caption" color={colors.secondary}>
            These may have changed. Check at the store.
          </AppText>
        </View>
      )}
      {rows.stale.map(renderRow)}
      {hasOffers && (
        <AppText variant="small" color={colors.secondary}>
          Prices are for one pack, without coupons. Checkout may add delivery or handling fees.
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.md },
});

export default OfferList;
