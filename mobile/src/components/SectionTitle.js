import { StyleSheet } from 'react-native';
import { space } from '../styles';
import AppText from './AppText';

const SectionTitle = ({ children }) => (
  <AppText variant="section" heading={2} style={styles.title}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: space.xs },
});

export default SectionTitle;
