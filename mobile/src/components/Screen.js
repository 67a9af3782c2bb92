import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, widths } from '../styles';
import Header from './Header';

/**
 * A header over padded, scrolling content that stays clear of the keyboard and the safe areas.
 * `scroll={false}` gives the children the bare space, for a list. `footer` stays at the foot, and
 * `wide` lets content fill a tablet.
 */
const Screen = ({ title, onBack, actions, belowHeader, footer, scroll = true, wide, children }) => {
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const measure = wide || !scroll ? widths.page : widths.column;
  const clearance = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
    paddingTop: title ? 0 : insets.top,
  };

  return (
    <View style={[styles.screen, clearance]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {Boolean(title) && (
          <Header title={title} onBack={onBack} actions={actions} measure={measure}>
            {belowHeader}
          </Header>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, measure]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.side, paddingVertical: space.lg },
  footer: { ...widths.column, paddingHorizontal: space.side, paddingVertical: space.md },
});

export default Screen;
