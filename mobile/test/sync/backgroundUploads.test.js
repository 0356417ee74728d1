import { AppState } from 'react-native';

import { TIMEOUT_MS } from '../../src/api/createHttpClient';
import { timers } from '../../src/services/timers';
import { putFiles } from '../../src/sync/media/putFiles';

const UPLOAD = { id: 'video', createdBy: 'user', contentType: 'video/mp4', sizeBytes: 0, hasThumbnail: false };

beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});
afterEach(() => jest.useRealTimers());

function setAppState(appState) {
  AppState.currentState = appState;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
}

/** Starts an upload that reports no progress, and returns its AbortSignal. */
function startStalledUpload() {
  const uploadFile = jest.fn(() => new Promise(() => {}));
  const services = { apiUrl: 'https://api.example', mediaFiles: { uploadFile }, timers };
  putFiles(UPLOAD, { uploadUrl: 'https://api.example/file' })(jest.fn(), jest.fn(), { services });
  return uploadFile.mock.lastCall[0].signal;
}

test('an upload does not time out while the app is in the background', () => {
  const signal = startStalledUpload();

  setAppState('background');
  jest.advanceTimersByTime(10 * TIMEOUT_MS);

  expect(signal.aborted).toBe(false);
});

test('an upload gets its whole timeout again when the app returns to the foreground', () => {
  const signal = startStalledUpload();
  setAppState('background');
  jest.advanceTimersByTime(TIMEOUT_MS - 1);

  setAppState('active');

  jest.advanceTimersByTime(TIMEOUT_MS - 1);
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});
