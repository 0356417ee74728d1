import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack trace for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The preset's version is a mock function, which would keep each call of React's scheduler.
performance.now = Date.now;

// The app updates on its own while it talks to a real server, so updates outside act() are expected.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) {
    logError(message, ...details);
  }
};

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// A failed request is repeated at once.
jest.mock('axios-retry', () => ({
  ...jest.requireActual('axios-retry'),
  __esModule: true,
  exponentialDelay: jest.fn(() => 0),
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', measurementSystem: 'us' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'America/Chicago' }]),
}));
