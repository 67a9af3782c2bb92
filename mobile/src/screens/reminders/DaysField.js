import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { useLayout } from '../../hooks/useLayout';
import { sizes, space } from '../../styles';
import { EVERY_DAY, dayName } from '../../utils/reminders/calendar';
import FieldGroup from './FieldGroup';

const WEEK_WIDTH = EVERY_DAY.length * sizes.touch;

const DaysField = ({ days, error, onChange }) => {
  const { width } = useLayout();
  // At 320 dp the week stays on one line by reaching into the side margins.
  const marginHorizontal = Math.min(0, (width - WEEK_WIDTH) / 2 - space.side);

  const handleToggle = (day) =>
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);

  return (
    <FieldGroup label="Days" error={error}>
      <View style={[styles.week, { marginHorizontal }]}>
        {EVERY_DAY.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            round
            title={dayName(day).slice(0, 2)}
            label={dayName(day)}
            selected={days.includes(day)}
            onPress={() => handleToggle(day)}
          />
        ))}
      </View>
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  week: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});

export default DaysField;
