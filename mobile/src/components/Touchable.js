import { Platform, Pressable, StyleSheet } from 'react-native';
import { sizes } from '../styles';

// react-native-web takes Space as a press only on a button.
const pressOnSpace = (onPress) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) onPress(event);
};

/** The base of every control: a role, a label, room for a thumb and a pressed look. */
const Touchable = ({ label, role = 'button', style, pressedStyle = styles.pressed, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace(props.onPress) : undefined}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.6 },
});

export default Touchable;
