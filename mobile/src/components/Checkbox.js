import { StyleSheet } from 'react-native';
import { colors, space } from '../styles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const Checkbox = ({ title, checked, onPress }) => (
  <Touchable
    role="checkbox"
    label={title}
    aria-checked={checked}
    onPress={onPress}
    style={styles.row}
  >
    <Icon
      name={checked ? 'checkbox' : 'square-outline'}
      size={26}
      color={checked ? colors.accent : colors.secondary}
    />
    <AppText strong>{title}</AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

export default Checkbox;
