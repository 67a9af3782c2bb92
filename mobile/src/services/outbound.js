import uuid from 'react-native-uuid';
import { useOutboundStore } from '../state/outboundStore';
import { useProfileStore } from '../state/profileStore';
import { api, failureOf } from './api';
import { getTrackingStatus } from './tracking';

let sending = false;

async function send(event) {
  const allowed = (await getTrackingStatus()) === 'allowed';
  const { installId } = useProfileStore.getState();
  try {
    await api.post('/outbound', allowed && installId ? { ...event, installId } : event);
    return true;
  } catch (error) {
    // An event that the server refuses would be refused for ever, and block the rest.
    return failureOf(error) !== 'unreachable';
  }
}

/** Sends the queue in order, and stops silently when the server cannot be reached. */
export async function sendQueuedEvents() {
  if (sending) return;
  sending = true;
  try {
    for (;;) {
      const { events, remove } = useOutboundStore.getState();
      if (events.length === 0 || !(await send(events[0]))) return;
      await remove(events[0].id);
    }
  } finally {
    sending = false;
  }
}

/** Queues one event. Its random id lets the server ignore a resend after a lost reply. */
export async function recordOutbound({ productId, storeId, pin }) {
  const at = new Date().toISOString();
  await useOutboundStore.getState().add({ id: uuid.v4(), productId, storeId, pin, at });
  await sendQueuedEvents();
}
