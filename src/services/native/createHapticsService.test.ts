import { installHapticsMock } from '../../../test/mocks/installHapticsMock';

test('plays a light impact that respects the system setting', () => {
  const { trigger } = installHapticsMock();
  const { createHapticsService } = jest.requireActual('./createHapticsService');

  createHapticsService().playLightImpact();

  expect(trigger).toHaveBeenCalledWith(
    'impactLight',
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});
