import { installLocalizeMock } from '../../../test/mocks/installLocalizeMock';

test.each([
  [['ja-JP', 'en-JP'], 'ja'],
  [['en-JP', 'ja-JP'], 'en'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['fr-FR'], 'en'],
])('maps the preferences %j to %s', (languageTags, expectedLanguage) => {
  jest.resetModules();
  installLocalizeMock(languageTags);
  const { createLocaleService } = jest.requireActual('./createLocaleService');

  expect(createLocaleService().getDeviceLanguage()).toBe(expectedLanguage);
});
