import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { isSetUp, useProfileStore } from '../state/profileStore';

/** Every screen's web address. On a phone the same paths follow `supplementprices://`. */
export const linking = {
  prefixes: ['supplementprices://'],
  // The first PIN entry stands in for Home, and /pin must not ask again straight after it.
  getPathFromState: (state, config) =>
    state.routes[0].name === 'Onboarding' ? '/' : getPathFromState(state, config),
  getStateFromPath: (path, config) =>
    /^\/?pin\b/.test(path) && !isSetUp(useProfileStore.getState())
      ? undefined
      : getStateFromPath(path, config),
  config: {
    // A screen opened by its address still has Home behind it.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Search: 'search',
          Guide: 'guide',
          Reminders: 'reminders',
          Settings: 'settings',
        },
      },
      PinEntry: 'pin',
      Category: 'category/:categoryId',
      Product: 'product/:productId',
      Scanner: 'scan',
      ReminderEditor: 'reminders/edit',
    },
  },
};
