import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../styles';
import Icon from './Icon';
import IconButton from './IconButton';

export const SEARCH_PROMPT = 'Find a product';

/** The grey pill around a search field, or around Home's way to one, with the scan button. */
const SearchBar = ({ focused, children }) => {
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <View style={[styles.pill, focused && styles.focused]}>
        <Icon name="search" color={colors.secondaryOnTint} />
        {children}
      </View>
      <IconButton
        icon="barcode-outline"
        label="Scan a barcode"
        color={colors.accent}
        onPress={() => navigation.navigate('Scanner')}
        style={styles.scan}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.accent },
  scan: { width: sizes.control, height: sizes.control, backgroundColor: colors.accentTint },
});

export default SearchBar;
