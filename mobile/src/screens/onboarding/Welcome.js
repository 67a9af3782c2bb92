import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { colors, space } from '../../styles';

const Welcome = () => (
  <View style={styles.welcome}>
    <Image source={require('../../../assets/logo.png')} accessibilityLabel="" style={styles.logo} />
    <AppText variant="title" heading={1}>
      Ten stores, one comparison
    </AppText>
    <AppText color={colors.secondary}>
      See who sells your vitamins, protein and everyday medicines cheapest, and who brings them
      fastest.
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  welcome: { gap: space.sm, marginTop: space.xl, marginBottom: space.md },
  logo: { width: 64, height: 64, marginBottom: space.sm },
});

export default Welcome;
