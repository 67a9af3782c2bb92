import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, widths } from '../styles';
import AppText from './AppText';
import IconButton from './IconButton';

/** The white bar. `title` is text or an element; `children` stand on a second line. */
const Header = ({ title, onBack, actions, children }) => {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.line, onBack && styles.lineWithBack]}>
        {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText variant={onBack ? 'section' : 'title'} heading={1} maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children && <View style={styles.below}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.hairline },
  line: {
    ...widths.page,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.side,
  },
  lineWithBack: { paddingLeft: space.sm, paddingRight: space.md },
  title: { flex: 1, marginRight: space.sm },
  below: { ...widths.page, paddingHorizontal: space.side, paddingBottom: space.sm },
});

export default Header;
