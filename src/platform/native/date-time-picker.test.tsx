import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '..';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { formatPickerValue, parsePickerValue } from './picker-value';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key: string) => key }) }));

const LATE_EVENING = new Date(2027, 2, 5, 23, 30);

function createProps(): DateTimePickerProps {
  return {
    mode: 'date',
    title: 'Expiry date',
    value: '2027-01-10',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

function getDialogOptions() {
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['date', '2028-02-29'],
  ['time', '00:05'],
] as const)('converts the %s %s to a Date and back', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

describe('AndroidDateTimePicker', () => {
  it('confirms the local calendar date', () => {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);

    getDialogOptions().onValueChange({}, LATE_EVENING);

    expect(props.onConfirm).toHaveBeenCalledWith('2027-03-05');
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', (handlerName) => {
    const props = createProps();
    render(<AndroidDateTimePicker {...props} />);

    getDialogOptions()[handlerName]();

    expect(props.onCancel).toHaveBeenCalled();
  });

  it('keeps the dialog as it is when the parent renders with new callbacks', () => {
    render(<AndroidDateTimePicker {...createProps()} />);

    screen.rerender(<AndroidDateTimePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('IosDateTimePicker', () => {
  it.each([
    ['common.done', [['2027-03-05']]],
    ['common.close', []],
  ])('after a selection and the button %s, confirms %j', (buttonName, expectedCalls) => {
    const props = createProps();
    render(<IosDateTimePicker {...props} />);
    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, LATE_EVENING);

    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(jest.mocked(props.onConfirm).mock.calls).toEqual(expectedCalls);
  });
});
