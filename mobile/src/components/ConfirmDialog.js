import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../styles';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import IconTile from './IconTile';

/** Asks before something that cannot be undone. */
const ConfirmDialog = ({
  visible,
  icon = 'trash-outline',
  title,
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
}) => (
  <Dialog visible={visible} label={title} onClose={onCancel}>
    <View style={styles.question}>
      <IconTile icon={icon} look={tones.error} size={56} round />
      <AppText variant="section" heading={2} style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.secondary} style={styles.text}>
        {message}
      </AppText>
    </View>
    <View style={styles.buttons}>
      <Button title={cancelTitle} variant="neutral" onPress={onCancel} style={styles.button} />
      <Button title={confirmTitle} variant="danger" onPress={onConfirm} style={styles.button} />
    </View>
  </Dialog>
);

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: space.sm },
  text: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, marginTop: space.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});

export default ConfirmDialog;
