import { StyleSheet, View } from 'react-native';
import { storeName } from '../../../../rules/stores.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { openStorePage } from '../../services/storeVisits';
import { colors, space } from '../../styles';
import { hasFailed, reasonText } from '../../utils/storeReasons';
import StoreMark from './StoreMark';

const OtherStoreRow = ({ answer, busy, onRetry }) => {
  const store = storeName(answer.storeId);

  return (
    <View testID="other-store" style={styles.row}>
      <StoreMark storeId={answer.storeId} />
      <View style={styles.words}>
        <AppText variant="caption" strong>
          {store}
        </AppText>
        <AppText variant="small" color={hasFailed(answer) ? colors.warning : colors.secondary}>
          {reasonText(answer)}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {hasFailed(answer) && (
          <Button
            title="Retry"
            label={`Retry ${store}`}
            variant="plain"
            compact
            busy={busy}
            onPress={onRetry}
          />
        )}
        <Button
          title="Search"
          label={`Search at ${store}`}
          icon="open-outline"
          variant="plain"
          compact
          onPress={() => openStorePage(answer.searchUrl)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1, minWidth: 96 },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});

export default OtherStoreRow;
