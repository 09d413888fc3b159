import { checkApiUrl } from './check-api-url';

test('accepts an HTTPS URL with a port and a path', () => {
  expect(() => checkApiUrl('https://api.example.com:8443/v1/')).not.toThrow();
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %p',
  (apiUrl) => {
    expect(() => checkApiUrl(apiUrl)).toThrow('must be an https:// URL');
  },
);
