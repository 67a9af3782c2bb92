import { Fragment, useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useReminders } from '../../hooks/useReminders';
import { dateOf } from '../../utils/reminders/calendar';
import { groupedByTime, rowDetails } from '../../utils/reminders/wording';
import DeleteReminderDialog from './DeleteReminderDialog';
import NotificationsOffBanner from './NotificationsOffBanner';
import ReminderRow from './ReminderRow';

const RemindersScreen = ({ navigation }) => {
  const { reminders, permission, notificationsOff, toggle, remove } = useReminders();
  const [toDelete, setToDelete] = useState(null);
  const today = dateOf(new Date());

  const add = {
    title: 'Add reminder',
    icon: 'add',
    onPress: () => navigation.navigate('ReminderEditor'),
  };

  const handleDelete = () => {
    remove(toDelete.id);
    setToDelete(null);
  };

  if (reminders.length === 0) {
    return (
      <Screen title="Reminders">
        <EmptyState
          icon="alarm-outline"
          title="No reminders yet"
          message="Add the supplements you take, and the times to be reminded."
          action={add}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Reminders" footer={<Button {...add} />}>
      {notificationsOff && <NotificationsOffBanner permission={permission} />}
      {groupedByTime(reminders).map((group) => (
        <Fragment key={group.time}>
          <SectionTitle>{group.time}</SectionTitle>
          {group.reminders.map((reminder) => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              time={group.time}
              details={rowDetails(reminder, group.time, today)}
              notificationsOff={notificationsOff}
              onEdit={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
              onToggle={() => toggle(reminder.id)}
              onDelete={() => setToDelete(reminder)}
            />
          ))}
        </Fragment>
      ))}
      {toDelete && (
        <DeleteReminderDialog
          reminder={toDelete}
          onConfirm={handleDelete}
          onCancel={() => setToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default RemindersScreen;
