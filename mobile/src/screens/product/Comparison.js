import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PinChip from '../../components/PinChip';
import SampleNotice from '../../components/SampleNotice';
import Screen from '../../components/Screen';
import { useArrivingPrices } from '../../hooks/useArrivingPrices';
import { useLayout } from '../../hooks/useLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStillUnderFinger } from '../../hooks/useStillUnderFinger';
import { goToStore } from '../../services/storeVisits';
import { arrange, summarise } from '../../utils/comparison';
import { showsSamplePrice } from '../../utils/listPrice';
import { comparePacks } from '../../utils/packs';
import ComparisonLayout from './ComparisonLayout';
import ConnectionBanner from './ConnectionBanner';
import Highlights from './Highlights';
import OfferDialog from './OfferDialog';
import OfferList from './OfferList';
import OtherStores from './OtherStores';
import PackChips from './PackChips';
import ProductActions from './ProductActions';
import ProductSummary from './ProductSummary';
import SummaryBar from './SummaryBar';

const Comparison = ({ product, pin, now, comparison, onRefresh }) => {
  const navigation = useNavigation();
  const { cramped } = useLayout();
  const [choice, setChoice] = useState({ sort: 'cheapest', fastOnly: false });
  const [inspected, setInspected] = useState(null);
  const pull = usePullToRefresh(onRefresh, comparison.loading);
  const otherPacks = useArrivingPrices(product.otherPacks, pin).items;

  const [shown, touchHandlers] = useStillUnderFinger({ ...comparison, product, otherPacks, now });
  const summary = useMemo(
    () =>
      summarise(
        { answers: shown.answers, product: shown.product, loading: shown.loading },
        shown.now,
      ),
    [shown.answers, shown.product, shown.loading, shown.now],
  );
  const view = { ...shown, ...summary };
  const rows = arrange(view.offers, choice);

  const offerActions = useMemo(
    () => ({
      onGo: (offer) => goToStore(offer, pin),
      onInspect: (offer) => setInspected(offer.storeId),
    }),
    [pin],
  );

  return (
    <Screen
      title={
        <View style={styles.place}>
          <PinChip withCity={!cramped} />
        </View>
      }
      onBack={navigation.goBack}
      actions={<ProductActions product={product} pin={pin} offers={view.offers} />}
      scroll={false}
    >
      {(view.sample || view.otherPacks.some(showsSamplePrice)) && <SampleNotice />}
      <ComparisonLayout
        touchHandlers={touchHandlers}
        pull={pull}
        overview={
          <>
            <ProductSummary product={view.product} />
            {view.otherPacks.length > 0 && <PackChips packs={comparePacks(view, view.now)} />}
            <ConnectionBanner view={view} onRetry={onRefresh} />
            <Highlights view={view} onInspect={offerActions.onInspect} />
          </>
        }
        offers={
          <>
            <OfferList
              {...{ view, rows, choice, onRefresh }}
              onChoose={setChoice}
              {...offerActions}
            />
            <OtherStores view={view} onRetry={onRefresh} />
          </>
        }
        bar={
          rows.best && (
            <SummaryBar
              offer={rows.best}
              title={view.partial ? `${rows.bestTitle} so far` : rows.bestTitle}
              {...offerActions}
            />
          )
        }
      />
      <OfferDialog
        offer={view.offers.find((offer) => offer.storeId === inspected)}
        pin={pin}
        onGo={offerActions.onGo}
        onClose={() => setInspected(null)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  place: { flexDirection: 'row' },
});

export default Comparison;
