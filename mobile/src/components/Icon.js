import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../styles';

/** Decoration only: the control or text beside an icon carries its meaning. */
const Icon = ({ size = 20, color = colors.secondary, ...props }) => (
  <Ionicons aria-hidden size={size} color={color} {...props} />
);

export default Icon;
