import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../styles';

/** Grey lines where text is on its way. */
const Placeholder = ({ widths }) => (
  <View aria-hidden style={styles.lines}>
    {widths.map((width) => (
      <View key={width} style={[styles.line, { width }]} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  lines: { gap: space.sm, paddingVertical: space.sm },
  line: { height: space.md, borderRadius: radius.pill, backgroundColor: colors.fill },
});

export default Placeholder;
