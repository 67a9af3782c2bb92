import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '../styles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LOOKS = {
  primary: { text: colors.onDark, fill: colors.accent, pressed: colors.accentPressed },
  secondary: { text: colors.accentPressed, fill: colors.accentTint, pressed: tones.accent.tint },
  neutral: { text: colors.text, fill: colors.fill, pressed: colors.hairline },
  danger: { text: colors.onDark, fill: colors.error, pressed: colors.errorPressed },
  light: { text: colors.text, fill: colors.surface, pressed: colors.hairline },
  plain: { text: colors.accentPressed, fill: 'transparent', pressed: tones.accent.tint },
};
const DISABLED = { text: colors.secondary, fill: colors.hairline };

/** `label` replaces the title for screen readers. A `busy` button spins and ignores presses. */
const Button = ({ title, variant = 'primary', icon, compact, busy, disabled, style, ...props }) => {
  const look = disabled ? DISABLED : LOOKS[variant];

  return (
    <Touchable
      label={title}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, compact && styles.compact, { backgroundColor: look.fill }, style]}
      pressedStyle={{ backgroundColor: look.pressed }}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={look.text} />}
      {icon && !busy && <Icon name={icon} size={compact ? 16 : 20} color={look.text} />}
      <AppText variant={compact ? 'caption' : 'body'} strong color={look.text} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  compact: { minHeight: sizes.touch, paddingHorizontal: space.md, gap: space.xs },
  title: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
