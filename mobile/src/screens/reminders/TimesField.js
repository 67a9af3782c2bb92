import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { colors } from '../../styles';
import { MAX_TIMES } from '../../utils/reminders/fields';
import FieldGroup from './FieldGroup';
import MomentPicker from './MomentPicker';

const USUAL_TIMES = ['08:00', '20:00', '13:00', '17:00', '22:00', '06:00'];

const TimesField = ({ times, error, onChange }) => {
  const handleAdd = () => onChange([...times, USUAL_TIMES.find((time) => !times.includes(time))]);
  const handleRemove = (index) => onChange(times.filter((_time, other) => other !== index));
  const handleChange = (index, time) =>
    onChange(times.map((old, other) => (other === index ? time : old)));

  return (
    <FieldGroup label="Times of day" error={error}>
      {times.map((time, index) => (
        <View key={index} style={styles.time}>
          <MomentPicker
            mode="time"
            label={`Time ${index + 1}`}
            value={time}
            onChange={(picked) => handleChange(index, picked)}
          />
          {times.length > 1 && (
            <IconButton
              icon="close"
              size={20}
              color={colors.secondary}
              label={`Remove time ${index + 1}`}
              onPress={() => handleRemove(index)}
            />
          )}
        </View>
      ))}
      {times.length < MAX_TIMES && (
        <Button title="Add time" icon="add" variant="plain" compact onPress={handleAdd} />
      )}
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  time: { flexDirection: 'row', alignItems: 'center' },
});

export default TimesField;
