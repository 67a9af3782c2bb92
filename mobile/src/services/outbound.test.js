import { waitFor } from '@testing-library/react-native';
import * as Tracking from 'expo-tracking-transparency';
import { Platform } from 'react-native';
import { useOutboundStore } from '../state/outboundStore';
import { useProfileStore } from '../state/profileStore';
import { offerFor } from '../testing/fixedData';
import { freshInstall } from '../testing/renderApp';
import { recordOutbound, sendQueuedEvents } from './outbound';
import { goToStore } from './storeVisits';

let standIn;
beforeEach(async () => {
  standIn = await freshInstall();
});
afterEach(() => jest.restoreAllMocks());

const visit = (storeId) => recordOutbound({ productId: 'p', storeId, pin: '560001' });
const sent = () => standIn.callsTo('/outbound').map((call) => call.body);
const queued = () => useOutboundStore.getState().events;

it('queues visits while offline, then sends each once and in order', async () => {
  standIn.setOffline(true);
  await visit('apollo');
  await visit('zepto');
  expect(queued()).toHaveLength(2);

  standIn.setOffline(false);
  await Promise.all([sendQueuedEvents(), sendQueuedEvents()]);
  expect(sent().map((event) => event.storeId)).toEqual(['apollo', 'zepto']);
  expect(queued()).toEqual([]);
});

it.each([
  [429, 1],
  [500, 1],
  [400, 0],
])('after a %i leaves %i in the queue', async (status, left) => {
  standIn.on('/outbound', { status });
  await visit('apollo');
  expect(queued()).toHaveLength(left);
});

it.each([
  ['ios', 'granted', true],
  ['ios', 'denied', false],
  ['ios', 'undetermined', false],
  ['android', 'granted', false],
])('on %s with tracking %s, sending the install id is %s', async (system, status, included) => {
  jest.replaceProperty(Platform, 'OS', system);
  Tracking.getTrackingPermissionsAsync.mockResolvedValue({ status });
  await goToStore(offerFor('apollo', 10), '560001');
  await waitFor(() => expect([sent().length, queued().length]).toEqual([1, 0]));

  expect(sent()[0].installId).toBe(included ? useProfileStore.getState().installId : undefined);
  expect(Tracking.requestTrackingPermissionsAsync).toHaveBeenCalledTimes(system === 'ios' ? 1 : 0);
});
