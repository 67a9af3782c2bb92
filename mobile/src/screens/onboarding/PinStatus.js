import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useLayout } from '../../hooks/useLayout';
import { colors, space, typography } from '../../styles';

/**
 * The error, else the place, else the hint. Its height is fixed, because the look-up answers while
 * a finger is on its way to the checkbox below.
 */
const PinStatus = ({ error, place, hint }) => {
  const { fontScale, largeText } = useLayout();
  const lines = largeText ? 3 : 2;
  const found = !error && place;
  const color = (error && colors.error) || (found && colors.good) || colors.secondary;

  return (
    <View style={[styles.status, { height: lines * typography.caption.lineHeight * fontScale }]}>
      {found && <Icon name="location" size={18 * fontScale} color={color} />}
      <AppText
        variant="caption"
        role={error ? 'alert' : 'status'}
        aria-live="polite"
        color={color}
        strong={Boolean(found)}
        numberOfLines={lines}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {error || (found ? `${place.city}, ${place.state}` : hint)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
});

export default PinStatus;
