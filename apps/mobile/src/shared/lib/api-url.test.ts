import { parseApiUrl } from './api-url';

test('accepts an HTTPS URL and removes its trailing slash', () => {
  expect(parseApiUrl('https://api.example.com:8443/v1/')).toBe('https://api.example.com:8443/v1');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('must be an https:// URL');
  },
);
