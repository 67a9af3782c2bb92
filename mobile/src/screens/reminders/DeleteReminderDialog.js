import ConfirmDialog from '../../components/ConfirmDialog';

const DeleteReminderDialog = ({ reminder: { name, times }, ...props }) => (
  <ConfirmDialog
    visible
    title="Delete this reminder?"
    message={`You will no longer be reminded of ${name} at ${times.join(', ')}.`}
    confirmTitle="Delete"
    {...props}
  />
);

export default DeleteReminderDialog;
