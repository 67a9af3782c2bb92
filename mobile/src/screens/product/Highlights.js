import { StyleSheet, View } from 'react-native';
import { isBuyable } from '../../../../rules/offers.js';
import Card from '../../components/Card';
import { useLayout } from '../../hooks/useLayout';
import { colors } from '../../styles';
import { etaText, speedCostText } from '../../utils/offerText';
import { capitalise } from '../../utils/text';
import Highlight from './Highlight';

function describeFastest({ offers, cheapest, fastest, loading, partial }) {
  if (!fastest) return { note: loading ? null : 'No store quoted a delivery time' };
  const estimateIsSooner = offers.some(
    (offer) =>
      isBuyable(offer) && offer.etaSource === 'typical' && offer.etaMinutes < fastest.etaMinutes,
  );
  const settledTitle = estimateIsSooner ? 'Fastest quoted' : 'Fastest';
  return {
    offer: fastest,
    title: partial ? 'Fastest so far' : settledTitle,
    line:
      fastest === cheapest ? `Same offer, ${fastest.etaLabel}` : speedCostText(fastest, cheapest),
  };
}

/** The answer at a glance: what is cheapest, what is fastest, and what the speed costs. */
const Highlights = ({ view, onInspect }) => {
  const { largeText } = useLayout();
  const { cheapest, loading } = view;

  if (!cheapest && !loading) return null;
  return (
    <Card testID="highlights" flush style={!largeText && styles.sideBySide}>
      <Highlight
        title={view.partial && cheapest ? 'Cheapest so far' : 'Cheapest'}
        tone="good"
        icon="pricetag"
        offer={cheapest}
        line={cheapest && capitalise(etaText(cheapest))}
        onPress={onInspect}
      />
      <View style={styles.divider} />
      <Highlight
        title="Fastest"
        tone="accent"
        icon="flash"
        onPress={onInspect}
        {...describeFastest(view)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.hairline },
});

export default Highlights;
