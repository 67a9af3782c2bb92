import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { colors, sizes } from '../../styles';
import { dateLabel, dateOf, momentAt, timeOf } from '../../utils/reminders/calendar';

// A time is shown on a fixed day, which no change of the clocks falls on.
const ANY_DAY = '2001-01-15';

const MODES = {
  time: {
    icon: 'time-outline',
    read: (time) => momentAt(ANY_DAY, time),
    write: timeOf,
    show: String,
  },
  date: { icon: 'calendar-outline', read: momentAt, write: dateOf, show: dateLabel },
};

/** The system's picker for a 'time' ("HH:mm") or a 'date' ("YYYY-MM-DD"). */
const MomentPicker = ({ mode, label, value, onChange }) => {
  const { icon, read, write, show } = MODES[mode];
  const picker = {
    mode,
    value: read(value),
    onValueChange: (_event, picked) => onChange(write(picked)),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        icon={icon}
        title={show(value)}
        label={`${label}, ${show(value)}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      themeVariant="light"
      accentColor={colors.accent}
      accessibilityLabel={label}
      style={styles.compact}
    />
  );
};

const styles = StyleSheet.create({
  compact: { minHeight: sizes.touch },
});

export default MomentPicker;
