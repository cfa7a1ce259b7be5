import { Linking } from 'react-native';

import { createLinkService } from './createLinkService';

const PAGE_URL = 'https://example.com/cancel';

test('opens a URL for which canOpenURL is false', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await createLinkService().openUrl(PAGE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(createLinkService().openUrl(PAGE_URL)).rejects.toThrow('No Activity found');
});

test('opens the system settings', async () => {
  await createLinkService().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
