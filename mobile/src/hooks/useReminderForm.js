import { useRef, useState } from 'react';
import { feelSuccess } from '../services/haptics';
import { saveReminder } from '../services/reminders';
import { showError, showSuccess } from '../services/toast';
import { findInLibrary, useLibraryStore } from '../state/libraryStore';
import { useNotificationPermission, useReminderStore } from '../state/reminderStore';
import { EVERY_DAY, dateOf } from '../utils/reminders/calendar';
import { NAME_MAX_LENGTH, problemsWith, tidyFields } from '../utils/reminders/fields';
import { productTitle } from '../utils/text';
import { succeeds } from './useReminders';

// On the web these come from the address bar, where a repeated parameter arrives as a list.
const textOf = (param) => (typeof param === 'string' ? param : '');

function newFields(params) {
  const name = textOf(params.name).slice(0, NAME_MAX_LENGTH);
  const productId = textOf(params.productId) || null;
  const product = findInLibrary(useLibraryStore.getState(), productId);
  return {
    name,
    productId,
    productName: product ? productTitle(product) : productId && (name || null),
    dose: null,
    times: ['08:00'],
    days: EVERY_DAY,
    startDate: dateOf(new Date()),
  };
}

/** The editor's state, for the reminder `params.reminderId` or else a new one. */
export function useReminderForm(params = {}) {
  const [existing] = useState(() =>
    useReminderStore.getState().reminders.find(({ id }) => id === params.reminderId),
  );
  const [initial] = useState(() => tidyFields(existing ?? newFields(params)));
  const [values, setValues] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const [saving, setSaving] = useState(false);
  // A second tap can land before `saving` has been drawn.
  const underWay = useRef(false);

  const fields = tidyFields(values);
  const problems = problemsWith(fields);

  /** Resolves to whether the reminder was saved. */
  async function save() {
    if (underWay.current) return false;
    setSubmitted(true);
    const [problem] = Object.values(problems);
    if (problem) {
      // The field may be scrolled out of sight.
      showError('Not saved. Check the fields marked in red.');
      return false;
    }

    underWay.current = true;
    setSaving(true);
    if (!(await succeeds(saveReminder(fields, existing?.id)))) {
      underWay.current = false;
      setSaving(false);
      return false;
    }
    const granted = useNotificationPermission.getState().permission === 'granted';
    feelSuccess();
    showSuccess(granted ? 'Reminder saved' : 'Reminder saved, but notifications are off');
    return true;
  }

  return {
    existing,
    values,
    errors: submitted ? problems : {},
    changed: JSON.stringify(fields) !== JSON.stringify(initial),
    saving,
    change: (changes) => setValues((current) => ({ ...current, ...changes })),
    save,
  };
}
