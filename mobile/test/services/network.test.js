import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../src/services/network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const API_URL = 'https://api.shop.example';

test('NetInfo probes the app’s own server, and accepts its status 200', async () => {
  createNetwork(API_URL);

  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe('https://api.shop.example/health');
  expect(await reachabilityTest({ status: 200, ok: true })).toBe(true);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p is reported as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork(API_URL).addConnectionListener(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
