import { StyleSheet, View } from 'react-native';
import { SAMPLE_NOTICE } from '../config/wording';
import { space, tones } from '../styles';
import AppText from './AppText';
import Icon from './Icon';

/** Stands outside the scrolling content, so that it is in view whenever a sample price is. */
const SampleNotice = () => (
  <View style={styles.strip}>
    <Icon name="flask" size={12} color={tones.warning.text} />
    <AppText variant="small" strong color={tones.warning.text} style={styles.text}>
      {SAMPLE_NOTICE}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.side,
    paddingVertical: space.xs,
    backgroundColor: tones.warning.tint,
  },
  text: { flexShrink: 1 },
});

export default SampleNotice;
