import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../styles';

const Spinner = ({ label = 'Loading' }) => (
  <View style={styles.centre}>
    <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
  </View>
);

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
});

export default Spinner;
