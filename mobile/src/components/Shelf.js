import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../styles';

/** A row that scrolls sideways, running out to the edges of a screen with side margins. */
const Shelf = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.shelf}
    contentContainerStyle={styles.row}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.side },
  row: { gap: space.sm, paddingHorizontal: space.side },
});

export default Shelf;
