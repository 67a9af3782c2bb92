import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { STORES } from '../../../../rules/stores.js';
import { ageLabel } from '../../../../rules/time.js';
import AppText from '../../components/AppText';
import ChoiceChips from '../../components/ChoiceChips';
import IconButton from '../../components/IconButton';
import { colors, sizes, space } from '../../styles';
import { countOf } from '../../utils/text';
import FastOnlyChip from './FastOnlyChip';

const SORTS = { cheapest: 'Cheapest', fastest: 'Fastest' };

/** The sort, the filter, and how far the stores have got. */
const OfferControls = ({ view, choice, onChoose, onRefresh }) => (
  <View style={styles.controls}>
    <View style={styles.chips}>
      <ChoiceChips
        label="Sort by"
        choices={SORTS}
        value={choice.sort}
        onChange={(sort) => onChoose({ ...choice, sort })}
      />
      <FastOnlyChip
        selected={choice.fastOnly}
        onPress={() => onChoose({ ...choice, fastOnly: !choice.fastOnly })}
      />
    </View>
    <View style={styles.status}>
      <AppText role="status" variant="small" color={colors.secondary} style={styles.statusText}>
        {view.loading
          ? `Checking prices: ${view.answered} of ${STORES.length} stores`
          : `${countOf(view.offers.length, 'offer')} · Prices last updated ${ageLabel(view.updatedAt, view.now)}`}
      </AppText>
      <View style={styles.refresh}>
        {view.loading ? (
          <ActivityIndicator aria-hidden size="small" color={colors.accent} />
        ) : (
          <IconButton
            icon="refresh"
            label="Refresh prices"
            size={18}
            color={colors.accent}
            onPress={onRefresh}
          />
        )}
      </View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  controls: { marginTop: -space.xs, marginBottom: -space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', zIndex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', marginTop: -space.sm },
  statusText: { flex: 1, paddingVertical: space.md },
  refresh: {
    width: sizes.touch,
    height: sizes.touch,
    justifyContent: 'center',
    marginRight: -space.sm,
  },
});

export default OfferControls;
