import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../styles';
import Touchable from './Touchable';

/** With `onPress` the whole card is one button. `flush` drops the padding, for rows inside. */
const Card = ({ flush, style, ...props }) => {
  const look = [styles.card, flush && styles.flush, style];

  return props.onPress ? (
    <Touchable style={look} pressedStyle={styles.pressed} {...props} />
  ) : (
    <View style={look} {...props} />
  );
};

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  flush: { padding: 0, overflow: 'hidden' },
  pressed: { backgroundColor: colors.fill },
});

export default Card;
