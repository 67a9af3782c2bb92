import { StyleSheet, Text, View } from 'react-native';
import { findStore } from '../../../../rules/stores.js';
import { radius, storeTypeTones, tones, typography } from '../../styles';

/** "PharmEasy" is PE, "Tata 1mg" T1 and "Zepto" Z. */
const initialsOf = (name) =>
  name
    .match(/[A-Z0-9]/g)
    .slice(0, 2)
    .join('');

/** A store's initials, tinted by its kind. We ship no store's logo. */
const StoreMark = ({ storeId, muted }) => {
  const { name, type } = findStore(storeId);
  const tone = muted ? tones.neutral : storeTypeTones[type];

  return (
    <View aria-hidden style={[styles.mark, { backgroundColor: tone.tint }]}>
      <Text allowFontScaling={false} style={[styles.initials, { color: tone.text }]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  initials: { ...typography.caption, fontWeight: '700' },
});

export default StoreMark;
