import { parseCatalogBaseUrl } from './parseCatalogBaseUrl';

test.each([null, 'https://example.com/catalog'])('accepts %p', (setting) => {
  expect(parseCatalogBaseUrl(setting)).toBe(setting);
});

test.each(['http://example.com', 'example.com', '', undefined])('rejects %p', (setting) => {
  expect(() => parseCatalogBaseUrl(setting)).toThrow(
    'catalogBaseUrl in app.json must be an https URL or null',
  );
});
