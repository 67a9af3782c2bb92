import uuid from 'react-native-uuid';
import { object, string } from 'yup';
import { pinSchema } from '../../../rules/pin.js';
import { createPersistedStore, storedValue } from './persistedStore';
import { momentSchema } from './schemas';

export const useProfileStore = createPersistedStore('profile', {
  fields: {
    pin: storedValue(pinSchema),
    place: storedValue(object({ city: string().required(), state: string().required() })),
    disclaimerAcceptedAt: storedValue(momentSchema),
    installId: storedValue(string().uuid()),
  },
  actions: (set, get) => ({
    /** Takes a place that the server confirmed, from a shopper who accepted the disclaimer. */
    setPlace: ({ pin, city, state }) =>
      set({
        pin,
        place: { city, state },
        disclaimerAcceptedAt: get().disclaimerAcceptedAt ?? new Date().toISOString(),
        installId: get().installId ?? uuid.v4(),
      }),
  }),
});

export const usePin = () => useProfileStore((profile) => profile.pin);

/** Until this is true the app shows only PIN entry. */
export const isSetUp = ({ pin, disclaimerAcceptedAt, installId }) =>
  Boolean(pin && disclaimerAcceptedAt && installId);

export const useIsSetUp = () => useProfileStore(isSetUp);
