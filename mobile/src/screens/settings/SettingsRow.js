import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import { colors, space, tones } from '../../styles';

/** With `onPress` the row is a button with a chevron; without, it only informs. */
const SettingsRow = ({ icon, title, detail, danger, onPress }) => (
  <Card {...(onPress && { onPress, label: `${title}, ${detail}` })} style={styles.row}>
    <IconTile icon={icon} size={40} look={danger ? tones.error : tones.info} />
    <View style={styles.words}>
      <AppText strong color={danger ? colors.error : colors.text}>
        {title}
      </AppText>
      <AppText variant="caption" color={colors.secondary}>
        {detail}
      </AppText>
    </View>
    {onPress && <Icon name="chevron-forward" size={18} />}
  </Card>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});

export default SettingsRow;
