import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../styles';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ICONS = { good: 'checkmark-circle', warning: 'warning', error: 'alert-circle' };

/** A tinted message. `action` is `{ title, onPress }`. */
const Banner = ({ tone = 'info', icon, action, style, children }) => (
  <View
    role={tone === 'error' ? 'alert' : 'status'}
    style={[styles.banner, { backgroundColor: tones[tone].tint }, style]}
  >
    <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={18} color={tones[tone].text} />
    <AppText variant="caption" color={tones[tone].text} style={styles.message}>
      {children}
    </AppText>
    {action && <Button variant="plain" compact style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { marginRight: -space.md, maxWidth: '45%' },
});

export default Banner;
