import { StyleSheet } from 'react-native';
import { colors, radius } from '../styles';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, color = colors.text, size = 24, style, ...props }) => (
  <Touchable style={[styles.button, style]} pressedStyle={styles.pressed} {...props}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  pressed: { backgroundColor: colors.hairline },
});

export default IconButton;
