import { registerNativeModule } from '../../../test/mocks/nativeRuntime';

test('passes the timeline to the native module as JSON', () => {
  const setTimeline = jest.fn();
  registerNativeModule('SenteiWidget', { setTimeline });
  const timeline = {
    colorScheme: 'dark',
    accentColors: { light: '#5B21B6', dark: '#7C3AED' },
    entries: [{ date: '2027-01-11', content: { kind: 'locked', message: 'ロック中' } }],
  };

  jest.requireActual('./createWidgetService').createWidgetService().setTimeline(timeline);

  expect(JSON.parse(setTimeline.mock.calls[0][0])).toEqual(timeline);
});
