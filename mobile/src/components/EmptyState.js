import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '../styles';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** Says why there is nothing to show and what to do next. `action` holds a Button's props. */
const EmptyState = ({ icon, title, message, action, children }) => (
  <View style={styles.empty}>
    <IconTile icon={icon} look={tones.info} size={72} round />
    <AppText variant="section" heading={2} style={[styles.text, styles.spaced]}>
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText color={colors.secondary} style={styles.text}>
        {message}
      </AppText>
    )}
    {action && <Button style={styles.spaced} {...action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  text: { maxWidth: '100%', width: 340, textAlign: 'center' },
  spaced: { marginTop: space.sm, maxWidth: '100%' },
});

export default EmptyState;
