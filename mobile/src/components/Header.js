import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../styles';
import AppText from './AppText';
import IconButton from './IconButton';

/**
 * The white bar. `title` is text or an element, `children` stand on a second line, and `measure` is
 * the width of the content below.
 */
const Header = ({ title, onBack, actions, measure, children }) => {
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.line, measure, onBack && styles.lineWithBack]}>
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
      {children && <View style={[styles.below, measure]}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.hairline },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.side,
  },
  lineWithBack: { paddingLeft: space.sm, paddingRight: space.md },
  title: { flex: 1, marginRight: space.sm },
  below: { paddingHorizontal: space.side, paddingBottom: space.sm },
});

export default Header;
