import { parseProductionApiUrl } from './production-api-url';

test('a release accepts an HTTPS address', () => {
  expect(parseProductionApiUrl('https://api.example.org')).toBe('https://api.example.org');
});

test.each(['http://api.example.org', '', undefined])('a release refuses the address %p', (url) => {
  expect(() => parseProductionApiUrl(url)).toThrow('BUVARD_API_URL must be an https:// address');
});
