import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { radius, space, tones } from '../styles';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

const ICONS = { good: 'checkmark-circle', warning: 'warning', error: 'alert-circle' };

/** A tinted message. `action` is `{ title, onPress }`. */
const Banner = ({ tone = 'info', icon, action, style, children }) => {
  const { cramped } = useLayout();
  const { text, tint } = tones[tone];

  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live={tone === 'error' ? 'assertive' : 'polite'}
      style={[styles.banner, { backgroundColor: tint }, style]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={18} color={text} />
        <AppText variant="caption" color={text} style={styles.message}>
          {children}
        </AppText>
        {action && !cramped && <Button variant="plain" compact style={styles.beside} {...action} />}
      </View>
      {action && cramped && <Button variant="plain" compact style={styles.below} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  message: { flex: 1, paddingVertical: space.md },
  beside: { marginRight: -space.md, maxWidth: '45%' },
  below: { alignSelf: 'flex-end', marginTop: -space.md },
});

export default Banner;
