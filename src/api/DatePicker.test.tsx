import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DatePicker } from './DatePicker';

jest.mock('./errors');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'Pacific/Auckland' }));

const inAuckland = time => new Date(`${time}+13:00`);

const props = {
  value: '2026-11-14',
  earliest: '2026-11-01',
  latest: '2027-01-07',
  language: 'de' as const,
  labels: { title: 'Flugdatum', confirm: 'Fertig', cancel: 'Abbrechen' },
  appearance: { dark: true, surface: '#17233B', text: '#F1F3F8', backdrop: '#00000080' },
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};
const localDays = {
  value: inAuckland('2026-11-14T12:00'),
  minimumDate: inAuckland('2026-11-01T12:00'),
  maximumDate: inAuckland('2027-01-07T12:00'),
};

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const calendar = () => (DateTimePicker as jest.Mock).mock.lastCall[0];
  const button = (name: string) => screen.getByRole('button', { name });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test("shows a calendar in the app's language and theme", async () => {
    await render(<DatePicker {...props} />);
    expect(calendar()).toMatchObject({
      ...localDays,
      display: 'inline',
      locale: 'de',
      themeVariant: 'dark',
    });
  });

  test('confirming picks the local day', async () => {
    await render(<DatePicker {...props} />);
    await act(() => calendar().onValueChange({}, inAuckland('2026-12-24T00:05')));
    await fireEvent.press(button('Fertig'));
    expect(props.onPick.mock.calls).toEqual([['2026-12-24']]);
  });

  test('cancelling picks nothing', async () => {
    await render(<DatePicker {...props} />);
    await act(() => calendar().onValueChange({}, inAuckland('2026-12-24T00:00')));
    await fireEvent.press(button('Abbrechen'));
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onPick).not.toHaveBeenCalled();
  });

  test.each([
    ['2026-10-01', props.earliest],
    ['2027-03-01', props.latest],
  ])('opened on %s, out of range, it confirms %s', async (value, day) => {
    await render(<DatePicker {...props} value={value} />);
    await fireEvent.press(button('Fertig'));
    expect(props.onPick).toHaveBeenCalledWith(day);
  });

  test.each(['Fertig', 'Abbrechen'])('%s is large enough for a thumb', async name => {
    await render(<DatePicker {...props} />);
    expect(button(name)).toHaveStyle({ minHeight: 48 });
  });

  test('the buttons stay clear of the home bar', async () => {
    jest.mocked(useSafeAreaInsets).mockReturnValueOnce({ top: 47, bottom: 34, left: 0, right: 0 });
    await render(<DatePicker {...props} />);
    const sheet = button('Fertig').parent?.parent;
    expect(sheet).toHaveStyle({ paddingBottom: 34 });
  });
});

describe('on Android', () => {
  const dialog = () => (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test("opens the phone's dialog with our buttons", async () => {
    await render(<DatePicker {...props} />);
    expect(dialog()).toMatchObject({
      ...localDays,
      positiveButton: { label: 'Fertig' },
      negativeButton: { label: 'Abbrechen' },
    });
  });

  test('picks the local day', async () => {
    await render(<DatePicker {...props} />);
    dialog().onValueChange({}, inAuckland('2026-12-24T23:55'));
    expect(props.onPick).toHaveBeenCalledWith('2026-12-24');
  });

  test('rendering again keeps the one dialog and uses the new callback', async () => {
    const onPick = jest.fn();
    await render(<DatePicker {...props} />);
    await screen.rerender(<DatePicker {...props} onPick={onPick} />);
    dialog().onValueChange({}, inAuckland('2026-12-24T00:00'));
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onPick).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('%s dismisses the picker', async event => {
    await render(<DatePicker {...props} />);
    dialog()[event]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', async () => {
    await render(<DatePicker {...props} />);
    await screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
