import Chip from '../../components/Chip';
import { EVERY_DAY, dayName } from '../../utils/reminders/calendar';
import FieldGroup from './FieldGroup';

const DaysField = ({ days, error, onChange }) => {
  const handleToggle = (day) =>
    onChange(days.includes(day) ? days.filter((other) => other !== day) : [...days, day]);

  return (
    <FieldGroup label="Days" error={error}>
      {EVERY_DAY.map((day) => (
        <Chip
          key={day}
          role="checkbox"
          title={dayName(day).slice(0, 2)}
          label={dayName(day)}
          selected={days.includes(day)}
          onPress={() => handleToggle(day)}
        />
      ))}
    </FieldGroup>
  );
};

export default DaysField;
