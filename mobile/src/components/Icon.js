import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { colors } from '../styles';

/**
 * Decoration only: the control or text beside an icon carries its meaning. The box keeps the icon's
 * room while its font loads, so that nothing moves when it arrives.
 */
const Icon = ({ name, size = 20, color = colors.secondary }) => (
  <View aria-hidden style={[styles.box, { width: size, height: size }]}>
    <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
  </View>
);

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});

export default Icon;
