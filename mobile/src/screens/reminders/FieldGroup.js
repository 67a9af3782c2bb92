import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors, space } from '../../styles';

/** A label and an error around a wrapping row of controls. */
const FieldGroup = ({ label, error, children }) => (
  <View style={styles.field}>
    <AppText variant="caption" strong>
      {label}
    </AppText>
    <View style={styles.controls}>{children}</View>
    {Boolean(error) && (
      <AppText variant="caption" role="alert" color={colors.error}>
        {error}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: space.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});

export default FieldGroup;
