import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../styles';
import AppText from './AppText';
import Icon from './Icon';

const Badge = ({ title, tone = 'neutral', icon }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
    {icon && <Icon name={icon} size={12} color={tones[tone].text} />}
    <AppText variant="small" strong color={tones[tone].text} style={styles.title}>
      {title}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  title: { flexShrink: 1 },
});

export default Badge;
