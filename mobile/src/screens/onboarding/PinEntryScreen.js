import { Keyboard, StyleSheet } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { isPin } from '../../../../rules/pin.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { DISCLAIMER } from '../../config/wording';
import { PIN_LENGTH, usePinForm } from '../../hooks/usePinForm';
import { feelSuccess } from '../../services/haptics';
import { useProfileStore } from '../../state/profileStore';
import { colors, space, typography } from '../../styles';
import PinStatus from './PinStatus';
import Welcome from './Welcome';

const PIN_MASK = Array(PIN_LENGTH).fill(/\d/);

const PinEntryScreen = ({ navigation, route }) => {
  const isChange = route.name === 'PinEntry';
  const { pin: currentPin, setPlace } = useProfileStore();
  const form = usePinForm((place) => {
    feelSuccess();
    setPlace(place);
    if (isChange) navigation.goBack();
  });

  // On a small phone the keypad would hide the disclaimer, which is the next step.
  const handleType = (text) => {
    form.changePin(text);
    if (!isChange && isPin(text)) Keyboard.dismiss();
  };

  const hint = isChange
    ? `Prices are now for ${currentPin}.`
    : 'Prices and delivery times depend on where you are.';

  return (
    <Screen
      title={isChange && 'Change PIN'}
      onBack={navigation.goBack}
      footer={
        <Button
          title="Continue"
          disabled={!form.canSubmit}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {!isChange && <Welcome />}
      <TextField
        Input={MaskInput}
        label="Delivery PIN code"
        mask={PIN_MASK}
        placeholder="6 digits"
        // Room for a pasted "560 001"; the mask keeps its digits.
        maxLength={2 * PIN_LENGTH}
        value={form.pin}
        onChangeText={handleType}
        onSubmitEditing={form.submit}
        inputMode="numeric"
        autoComplete="postal-code"
        autoFocus={isChange}
        error={form.error}
        note={<PinStatus error={form.error} place={form.place} hint={hint} />}
        style={styles.pin}
      />
      {!isChange && (
        <Card style={styles.disclaimer}>
          <AppText variant="caption" color={colors.secondaryOnTint}>
            {DISCLAIMER}
          </AppText>
          <Checkbox title="I understand" checked={form.accepted} onPress={form.toggleAccepted} />
        </Card>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  pin: { fontSize: typography.section.fontSize, letterSpacing: 1 },
  disclaimer: { gap: space.xs, paddingBottom: space.sm },
});

export default PinEntryScreen;
