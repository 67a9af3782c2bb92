import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, space } from '../../styles';
import { hasFailed } from '../../utils/storeReasons';
import { countOf, joinFacts } from '../../utils/text';
import OtherStoreRow from './OtherStoreRow';

/** The stores with no offer: folded away below the offers, and open when there is none. */
const OtherStores = ({ view, onRetry }) => {
  const [chosen, setChosen] = useState(null);
  const { others, offers, loading, partial } = view;

  if (others.length === 0 || (loading && partial)) return null;
  const open = chosen ?? offers.length === 0;
  const failed = others.filter(hasFailed).length;
  const failures = failed > 0 && `${failed} didn't answer`;
  const title = `${countOf(others.length, 'store')} without a price`;

  return (
    <Card flush>
      <Touchable
        label={joinFacts(title, failures)}

        aria-expanded={open}
        onPress={() => setChosen(!open)}
        style={styles.fold}
      >
        <View style={styles.words}>
          <AppText strong>{title}</AppText>
          {failures && (
            <AppText variant="caption" color={colors.warning}>
              {failures}
            </AppText>
          )}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open &&
        others.map((answer) => (
          <OtherStoreRow key={answer.storeId} answer={answer} busy={loading} onRetry={onRetry} />
        ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  fold: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  words: { flex: 1 },
});

export default OtherStores;
