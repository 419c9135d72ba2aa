import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

// The library's JavaScript runs as on the phone. Only Android's dialog modules are replaced.
const mockOpenDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog('date', options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog('time', options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const VALUE = new Date('2027-01-13T09:30');
const PICKED_DATE = new Date('2027-02-01T07:15');

async function answerDialog(getResult) {
  mockOpenDialog.mockImplementation(async (mode) => getResult(mode));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'When' })));
}

/** Acts as the native side of the current platform. */
const nativePicker = Platform.select({
  ios: {
    async pick(date) {
      const nativeEvent = { timestamp: date.getTime(), utcOffset: 60 };
      screen.getByLabelText('When').props.onChange({ nativeEvent });
    },
    dismiss: async () => screen.getByLabelText('When').props.onPickerDismiss(),
    getOptions() {
      const { mode, date, minimumDate, displayIOS } = screen.getByLabelText('When').props;
      return { mode, value: date, minimumDate, display: displayIOS };
    },
  },
  android: {
    pick: (date) =>
      answerDialog((mode) => ({ action: `${mode}SetAction`, timestamp: date.getTime() })),
    dismiss: () => answerDialog(() => ({ action: 'dismissedAction' })),
    getOptions() {
      const [mode, options] = mockOpenDialog.mock.lastCall;
      return { mode, ...options };
    },
  },
});

function renderPicker(props) {
  const onChange = jest.fn();
  render(
    <DatePicker label="When" value={VALUE} valueLabel="09:30" onChange={onChange} {...props} />,
  );
  return onChange;
}

test.each(['date', 'time'])('a picked %s is reported as a Date', async (mode) => {
  const onChange = renderPicker({ mode });

  await nativePicker.pick(PICKED_DATE);

  expect(onChange.mock.calls).toEqual([[PICKED_DATE]]);
});

test('a dismissal reports nothing', async () => {
  const onChange = renderPicker({ mode: 'time' });

  await nativePicker.dismiss();

  expect(onChange).not.toHaveBeenCalled();
});

test('the calendar receives the value and the minimum in milliseconds', async () => {
  const minimumDate = new Date('2027-01-12T00:00');
  renderPicker({ mode: 'date', minimumDate });

  await nativePicker.dismiss();

  expect(nativePicker.getOptions()).toMatchObject({
    mode: 'date',
    value: VALUE.getTime(),
    minimumDate: minimumDate.getTime(),
  });
});

test('the time picker is compact on iOS, and follows the clock format on Android', async () => {
  renderPicker({ mode: 'time', uses24HourClock: true });

  await nativePicker.dismiss();

  expect(nativePicker.getOptions()).toMatchObject(
    Platform.select({ ios: { display: 'compact' }, android: { is24Hour: true } }),
  );
});
