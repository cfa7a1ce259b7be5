import { installNativeMocks } from './mocks/installNativeMocks';
import { getReactNative, PLATFORMS, resetNativeRuntime } from './mocks/nativeRuntime';

// Each platform reloads the testing library, whose default entry point would register Jest hooks.
jest.mock('@testing-library/react-native', () =>
  jest.requireActual('@testing-library/react-native/pure'),
);

describe.each(PLATFORMS)('index.js on %s', (platform) => {
  let testingLibrary, advanceTimers, formActions;
  let registerComponent, mocks, user;

  beforeAll(() => {
    resetNativeRuntime(platform);
    mocks = installNativeMocks();
    const { AppRegistry, AppState } = getReactNative();
    AppState.currentState = 'active';
    registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../index');

    // A static import would render with the React instance from before the reset.
    testingLibrary = jest.requireMock('@testing-library/react-native');
    advanceTimers = jest.requireActual('./renderApp').advanceTimers;
    formActions = jest.requireActual('./formActions');
    user = testingLibrary.userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  });

  beforeEach(() => {
    jest.setSystemTime(new Date('2027-01-11T10:00'));
    mocks.mmkv.files.forEach((entries) => entries.clear());
    mocks.notifee.status = 'notDetermined';
    mocks.notifee.pending.clear();
    mocks.widget.timeline = null;
  });

  afterEach(() => testingLibrary.cleanupAsync());

  async function launchApp() {
    const [, getComponent] = registerComponent.mock.lastCall;
    const { createElement } = jest.requireActual('react');
    testingLibrary.render(createElement(getComponent()));
    await advanceTimers();
  }

  async function completeFirstLaunch() {
    await launchApp();
    await formActions.pressButton(user, 'Continue');
    await formActions.pressButton(user, 'Turn on reminders');
  }

  async function addSubscription() {
    await formActions.openManualEntry(user);
    await formActions.enterText(user, 'Name', 'Gym');
    await formActions.enterText(user, 'Price', '3000');
    await formActions.pressButton(user, 'Save');
  }

  function getTotalText() {
    return testingLibrary.screen.getByLabelText(/^Monthly total,/).props.children;
  }

  test('registers the component name that the native projects start', () => {
    expect(registerComponent.mock.calls).toEqual([['Sentei', expect.any(Function)]]);
  });

  test('a first launch leads through onboarding to the total on Home', async () => {
    await completeFirstLaunch();

    expect(getTotalText()).toBe('¥0');
  });

  test('onboarding requests the notification permission through notifee', async () => {
    await completeFirstLaunch();

    expect(mocks.notifee.status).toBe('authorized');
  });

  test('an added subscription schedules its usage question in notifee', async () => {
    await completeFirstLaunch();

    await addSubscription();

    const notifications = [...mocks.notifee.pending.values()].map((entry) => entry.notification);
    expect(notifications).toContainEqual(
      expect.objectContaining({
        title: expect.stringContaining('Gym'),
        data: expect.objectContaining({ kind: 'usage' }),
      }),
    );
  });

  test('an added subscription reaches the widget module', async () => {
    await completeFirstLaunch();

    await addSubscription();

    expect(mocks.widget.timeline.entries[0]).toMatchObject({
      date: '2027-01-11',
      content: { totalText: '¥3,000', charges: [{ name: 'Gym', amountText: '¥3,000' }] },
    });
  });

  test('a second launch reads the total from MMKV', async () => {
    await completeFirstLaunch();
    await addSubscription();
    testingLibrary.screen.unmount();

    await launchApp();

    expect(getTotalText()).toBe('¥3,000');
  });
});
