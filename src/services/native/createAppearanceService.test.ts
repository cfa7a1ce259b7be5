import { getReactNative, registerNativeModule } from '../../../test/mocks/nativeRuntime';

function createAdapter(systemColorScheme = 'light') {
  jest.resetModules();
  let override = 'unspecified';
  registerNativeModule('Appearance', {
    getColorScheme: () => (override === 'unspecified' ? systemColorScheme : override),
    setColorScheme: (colorScheme) => (override = colorScheme),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  });
  return jest.requireActual('./createAppearanceService').createAppearanceService();
}

function emitColorScheme(colorScheme) {
  getReactNative().DeviceEventEmitter.emit('appearanceChanged', { colorScheme });
}

function setFontScale(fontScale) {
  const { Dimensions } = getReactNative();
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  [null, 'light'],
])('maps the system scheme %p to %s', (systemColorScheme, expectedScheme) => {
  expect(createAdapter(systemColorScheme).getColorScheme()).toBe(expectedScheme);
});

test('returns the override', () => {
  const appearance = createAdapter('dark');

  appearance.setColorScheme('light');

  expect(appearance.getColorScheme()).toBe('light');
});

test('returns to the system scheme when the override is cleared', () => {
  const appearance = createAdapter('dark');
  appearance.setColorScheme('light');

  appearance.setColorScheme('system');

  expect(appearance.getColorScheme()).toBe('dark');
});

test('reports a change of colour scheme', () => {
  const appearance = createAdapter();
  const reportedSchemes = [];
  appearance.onChange(() => reportedSchemes.push(appearance.getColorScheme()));

  emitColorScheme('dark');

  expect(reportedSchemes).toEqual(['dark']);
});

test('reports a change of font scale', () => {
  const appearance = createAdapter();
  const reportedScales = [];
  appearance.onChange(() => reportedScales.push(appearance.getFontScale()));

  setFontScale(1.3);

  expect(reportedScales).toEqual([1.3]);
});

test('reports nothing after unsubscribe', () => {
  const handler = jest.fn();
  const unsubscribe = createAdapter().onChange(handler);

  unsubscribe();
  emitColorScheme('dark');
  setFontScale(1.3);

  expect(handler).not.toHaveBeenCalled();
});
