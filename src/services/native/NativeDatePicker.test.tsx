import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

// In Tokyo, the test time zone, this instant is still 31 January in UTC.
const EARLY_MORNING = new Date('2027-02-01T08:30');

function renderPicker() {
  const props = {
    value: '2027-01-15',
    minimumDate: '2027-01-11',
    language: 'ja' as const,
    accentColor: '#7C5CFF',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<NativeDatePicker {...props} />);
  return props;
}

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('passes each date as local noon', () => {
    renderPicker();

    expect(screen.root.props).toMatchObject({
      date: new Date('2027-01-15T12:00').getTime(),
      minimumDate: new Date('2027-01-11T12:00').getTime(),
    });
  });

  test("shows an inline calendar in the app's language", () => {
    renderPicker();

    expect(screen.root.props).toMatchObject({ displayIOS: 'inline', locale: 'ja' });
  });

  test('reports the local date of the selection', () => {
    const { onSelect } = renderPicker();

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: EARLY_MORNING.getTime() } });

    expect(onSelect).toHaveBeenCalledWith('2027-02-01');
  });
});

describe('on Android', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open');
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss');
  const getDialogOptions = () => open.mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    open.mockReset().mockReturnValue();
    dismiss.mockReset().mockResolvedValue(true);
  });

  test('passes each date as local noon', () => {
    renderPicker();

    expect(getDialogOptions()).toMatchObject({
      value: new Date('2027-01-15T12:00'),
      minimumDate: new Date('2027-01-11T12:00'),
    });
  });

  test('reports the local date of the selection to the latest onSelect', () => {
    const props = renderPicker();
    const onSelect = jest.fn();
    screen.rerender(<NativeDatePicker {...props} onSelect={onSelect} />);

    getDialogOptions().onValueChange({}, EARLY_MORNING);

    expect(onSelect).toHaveBeenCalledWith('2027-02-01');
  });

  test('does not reopen the dialog when the props change', () => {
    const props = renderPicker();

    screen.rerender(<NativeDatePicker {...props} value="2027-02-01" onSelect={jest.fn()} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  test('reports a dismissal after a selection, because the dialog closes', () => {
    const { onDismiss } = renderPicker();

    getDialogOptions().onValueChange({}, new Date(2027, 1, 1, 12));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])("reports the dialog's %s as a dismissal", (callbackName) => {
    const { onDismiss } = renderPicker();

    getDialogOptions()[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });

  test('reports no dismissal after unmount', () => {
    const { onDismiss } = renderPicker();
    screen.unmount();

    getDialogOptions().onDismiss();

    expect(onDismiss).not.toHaveBeenCalled();
  });
});
