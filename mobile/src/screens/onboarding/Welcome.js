import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles';

// From this width a phone is also tall enough for the larger greeting above the form.
const ROOMY_WIDTH = 380;

/** On a small phone it is short, so that the checkbox is in view without scrolling. */
const Welcome = () => {
  const { width, cramped } = useLayout();
  const roomy = width >= ROOMY_WIDTH && !cramped;

  return (
    <View style={[styles.welcome, roomy && styles.spaced]}>
      <View style={roomy ? styles.stacked : styles.inRow}>
        <Image
          source={require('../../../assets/logo.png')}
          accessibilityLabel=""
          style={roomy ? styles.logo : styles.smallLogo}
        />
        <AppText variant={roomy ? 'title' : 'section'} heading={1} style={styles.title}>
          Ten stores, one comparison
        </AppText>
      </View>
      <AppText variant={roomy ? 'body' : 'caption'} color={colors.secondary}>
        See who sells your vitamins, protein and everyday medicines cheapest, and who brings them
        fastest.
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  welcome: { gap: space.sm },
  spaced: { marginTop: space.xl, marginBottom: space.md },
  stacked: { gap: space.lg },
  inRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  logo: { width: 64, height: 64 },
  smallLogo: { width: 44, height: 44 },
  title: { flexShrink: 1 },
});

export default Welcome;
