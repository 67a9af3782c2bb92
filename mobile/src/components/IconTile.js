import { StyleSheet, View } from 'react-native';
import { radius } from '../styles';
import Icon from './Icon';

/** An icon on its tint. `look` is `{ text, tint }`, such as one of `tones`. */
const IconTile = ({ icon, look, size = 48, round }) => (
  <View
    style={[
      styles.tile,
      { width: size, height: size, backgroundColor: look.tint },
      round && styles.round,
    ]}
  >
    <Icon name={icon} size={size / 2} color={look.text} />
  </View>
);

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  round: { borderRadius: radius.pill },
});

export default IconTile;
