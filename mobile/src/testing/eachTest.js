import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The stack navigator still uses InteractionManager, and React Native says so once a test file.
const { warn } = globalThis.console;
globalThis.console.warn = (message, ...more) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...more);
};

// Timers run only when a test lets time pass, so neither the machine's load nor the date matters.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  jest.clearAllMocks();
});
