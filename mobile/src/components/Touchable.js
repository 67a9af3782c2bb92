import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../styles';

/** The base of every control: a role, a label, room for a thumb and a pressed look. */
const Touchable = ({ label, role = 'button', style, pressedStyle = styles.pressed, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.6 },
});

export default Touchable;
