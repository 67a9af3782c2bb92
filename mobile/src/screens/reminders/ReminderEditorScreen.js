import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { useDiscardQuestion } from '../../hooks/useDiscardQuestion';
import { useReminderForm } from '../../hooks/useReminderForm';
import { useReminders } from '../../hooks/useReminders';
import { colors } from '../../styles';
import { DOSE_MAX_LENGTH, NAME_MAX_LENGTH } from '../../utils/reminders/fields';
import DaysField from './DaysField';
import DeleteReminderDialog from './DeleteReminderDialog';
import FieldGroup from './FieldGroup';
import LinkedProductField from './LinkedProductField';
import MomentPicker from './MomentPicker';
import TimesField from './TimesField';

const ReminderEditorScreen = ({ navigation, route }) => {
  const { existing, values, errors, changed, saving, change, save } = useReminderForm(route.params);
  const { remove } = useReminders();
  const exit = useDiscardQuestion(changed);
  const [deleting, setDeleting] = useState(false);

  const handleSave = async () => {
    if (await save()) exit.finish();
  };

  const handleDelete = async () => {
    setDeleting(false);
    if (await remove(existing.id)) exit.finish();
  };

  return (
    <Screen
      title={existing ? 'Edit reminder' : 'New reminder'}
      onBack={navigation.goBack}
      actions={
        existing && (
          <IconButton
            icon="trash-outline"
            color={colors.error}
            label="Delete reminder"
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={<Button title="Save" busy={saving} onPress={handleSave} />}
    >
      <TextField
        label="Supplement name"
        placeholder="Such as Vitamin D"
        maxLength={NAME_MAX_LENGTH}
        value={values.name}
        onChangeText={(name) => change({ name })}
        error={errors.name}
      />
      <TextField
        label="Dose note (optional)"
        placeholder="As on the label"
        maxLength={DOSE_MAX_LENGTH}
        value={values.dose ?? ''}
        onChangeText={(dose) => change({ dose })}
        error={errors.dose}
      />
      <TimesField
        times={values.times}
        error={errors.times}
        onChange={(times) => change({ times })}
      />
      <DaysField days={values.days} error={errors.days} onChange={(days) => change({ days })} />
      <FieldGroup label="Start date" error={errors.startDate}>
        <MomentPicker
          mode="date"
          label="Start date"
          value={values.startDate}
          onChange={(startDate) => change({ startDate })}
        />
      </FieldGroup>
      <LinkedProductField values={values} onChange={change} />

      {deleting && (
        <DeleteReminderDialog
          reminder={existing}
          onConfirm={handleDelete}
          onCancel={() => setDeleting(false)}
        />
      )}
      <ConfirmDialog
        visible={exit.asking}
        icon="create-outline"
        title="Discard your changes?"
        message="This reminder has changes that are not saved."
        cancelTitle="Keep editing"
        confirmTitle="Discard"
        onConfirm={exit.discard}
        onCancel={exit.stay}
      />
    </Screen>
  );
};

export default ReminderEditorScreen;
