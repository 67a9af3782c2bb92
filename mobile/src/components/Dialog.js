import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../styles';

/** A centred card over the screen. Android's back button and Escape close it. `footer` stays in view. */
const Dialog = ({ visible, label, onClose, footer, children }) => (
  <Modal
    visible={visible}
    transparent
    statusBarTranslucent
    supportedOrientations={['portrait', 'landscape']}
    aria-label={label}
    onRequestClose={onClose}
  >
    <View style={styles.scrim}>
      <View style={styles.card}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  </Modal>
);

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.side,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.bar,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  content: { padding: space.xl, gap: space.md },
});

export default Dialog;
