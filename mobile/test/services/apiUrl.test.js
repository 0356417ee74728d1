import { requireHttpsUrl } from '../../src/config/apiUrl';

test.each(['http://api.shop.example', 'api.shop.example', undefined])('the production app refuses %s', (apiUrl) => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});

test.each(['https://api.shop.example', 'https://api.shop.example/'])(
  '%s is used without a trailing slash',
  (apiUrl) => {
    expect(requireHttpsUrl(apiUrl)).toBe('https://api.shop.example');
  },
);
