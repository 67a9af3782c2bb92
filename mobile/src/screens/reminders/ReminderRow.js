import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, space } from '../../styles';
import ReminderSwitch from './ReminderSwitch';

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="trash-outline" size={24} color={colors.onDark} />
  </View>
);

/** Tap to edit, swipe left to delete. The editor has a Delete button for those who cannot swipe. */
const ReminderRow = ({ reminder, time, details, notificationsOff, onEdit, onToggle, onDelete }) => {
  // With a mouse, letting go of a swipe also counts as a click on the row.
  const swiping = useRef(false);
  const marked = notificationsOff && reminder.enabled;

  const handleSwiped = (_side, row) => {
    row.close();
    onDelete();
  };

  return (
    <Card flush>
      <Swipeable
        renderRightActions={renderBin}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableOpen={handleSwiped}
        childrenContainerStyle={styles.row}
      >
        <Touchable
          label={`${reminder.name}, ${details}${marked ? ', Notifications off' : ''}. Edit`}
          accessibilityActions={SCREEN_READER_ACTIONS}
          onAccessibilityAction={onDelete}
          onPress={() => swiping.current || onEdit()}
          style={styles.words}
        >
          <AppText strong color={reminder.enabled ? colors.text : colors.secondary}>
            {reminder.name}
          </AppText>
          <AppText variant="caption" color={colors.secondary}>
            {details}
          </AppText>
          {marked && <Badge title="Notifications off" tone="warning" />}
        </Touchable>
        <ReminderSwitch
          label={`${reminder.name} at ${time}`}
          value={reminder.enabled}
          onToggle={() => swiping.current || onToggle()}
        />
      </Swipeable>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  words: { flex: 1, gap: space.xs, paddingVertical: space.md, paddingLeft: space.lg },
  bin: { width: 88, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.error },
});

export default ReminderRow;
