import { Platform, StyleSheet, Switch, View } from 'react-native';
import Touchable from '../../components/Touchable';
import { colors, space } from '../../styles';

// In a browser the inner switch is an input, which would be a second stop for the keyboard.
const ON_THE_WEB = Platform.OS === 'web' && { disabled: true, activeThumbColor: colors.surface };

/** The system's switch, inside a target that is large enough for a thumb. */
const ReminderSwitch = ({ label, value, onToggle }) => (
  <Touchable
    role="switch"
    label={label}
    aria-checked={value}
    onPress={onToggle}
    style={styles.target}
  >
    <View aria-hidden style={styles.picture}>
      <Switch
        value={value}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.surface}
        {...ON_THE_WEB}
      />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingHorizontal: space.lg },
  picture: { pointerEvents: 'none' },
});

export default ReminderSwitch;
