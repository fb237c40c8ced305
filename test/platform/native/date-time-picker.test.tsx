import RNDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { dateTimePicker } from '../../../src/platform/native/date-time-picker';
import { describePlatform, selectByPlatform } from './support/platform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const nativePicker = selectByPlatform<unknown>({
  ios: RNDateTimePicker,
  android: DateTimePickerAndroid.open,
}) as jest.Mock;

function renderPicker(mode: 'date' | 'time', value: string) {
  const props = {
    mode,
    value,
    locale: 'pt-PT',
    colorScheme: 'dark',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  } as const;
  const view = render(<dateTimePicker.Component {...props} />);
  return { props, view, options: nativePicker.mock.calls[0][0] };
}

beforeEach(() => jest.clearAllMocks());

test('a date opens as that local day', () => {
  expect(renderPicker('date', '2026-03-04').options.value).toEqual(new Date(2026, 2, 4));
});

test.each([
  ['date', '2026-03-04', '2026-07-01'],
  ['time', '06:00', '00:05'],
] as const)('a chosen %s is read from local fields', (mode, value, expectedValue) => {
  const { props, options } = renderPicker(mode, value);

  options.onValueChange({}, new Date(2026, 6, 1, 0, 5));

  expect(props.onChange).toHaveBeenCalledWith(expectedValue);
});

describePlatform('ios', () => {
  test("the wheels follow the app's language and theme", () => {
    expect(renderPicker('time', '06:00').options).toMatchObject({
      display: 'spinner',
      locale: 'pt-PT',
      themeVariant: 'dark',
    });
  });
});

describePlatform('android', () => {
  test('a new render does not open a second dialog', () => {
    const { props, view } = renderPicker('time', '06:00');

    view.rerender(<dateTimePicker.Component {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closing the dialog reports a dismissal', () => {
    const { props, options } = renderPicker('time', '06:00');

    options.onDismiss();

    expect(props.onDismiss).toHaveBeenCalled();
  });
});
