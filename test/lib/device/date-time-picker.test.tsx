import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { createFakeClock } from '@/dev/fakes/clock';
import { createDialogPicker, createInlinePicker } from '@/lib/device/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const DATE_REQUEST = { mode: 'date', value: '2027-03-19' };
const TIME_REQUEST = { mode: 'time', value: '02:30' };
/** The day on which Europe/Berlin skips from 02:00 to 03:00. */
const CURRENT_TIME = '2027-03-28T10:00:00Z';

function openDialog(request, timeZone = 'Europe/Berlin') {
  const result = createDialogPicker(createFakeClock(CURRENT_TIME, timeZone)).openDialog(request);
  return { result, nativeProps: DateTimePickerAndroid.open.mock.lastCall[0] };
}

function renderInlinePicker(props) {
  const { InlinePicker } = createInlinePicker(createFakeClock(CURRENT_TIME, 'Pacific/Auckland'));
  render(<InlinePicker {...DATE_REQUEST} label="Geburtsdatum" localeTag="de-DE" {...props} />);
  return NativeDateTimePicker.mock.lastCall[0];
}

describe('dialog', () => {
  describe.each([
    ['Pacific/Kiritimati', '2027-03-18T22:00:00Z'],
    ['Europe/Berlin', '2027-03-19T11:00:00Z'],
    ['Pacific/Pago_Pago', '2027-03-19T23:00:00Z'],
  ])('in %s', (timeZone, localNoon) => {
    test('opens at local noon of the date', () => {
      const { nativeProps } = openDialog(DATE_REQUEST, timeZone);

      expect(nativeProps).toMatchObject({
        mode: 'date',
        value: new Date(localNoon),
        timeZoneName: timeZone,
      });
    });

    test('returns the local date of the picked instant', async () => {
      const { result, nativeProps } = openDialog({ mode: 'date', value: '2027-01-01' }, timeZone);

      nativeProps.onValueChange({}, new Date(localNoon));

      expect(await result).toBe('2027-03-19');
    });
  });

  test('passes each limit with the UTC offset of its own date', () => {
    const { nativeProps } = openDialog({
      ...DATE_REQUEST,
      minimumDate: '2027-03-01',
      maximumDate: '2027-03-31',
    });

    expect(nativeProps).toMatchObject({
      minimumDate: new Date('2027-03-01T11:00:00Z'),
      maximumDate: new Date('2027-03-31T10:00:00Z'),
    });
  });

  test('keeps a time that daylight saving skips today', async () => {
    const { result, nativeProps } = openDialog(TIME_REQUEST);

    nativeProps.onValueChange({}, nativeProps.value);

    expect(await result).toBe('02:30');
  });

  test('returns the local time of the picked instant', async () => {
    const { result, nativeProps } = openDialog(TIME_REQUEST);

    nativeProps.onValueChange({}, new Date('2025-01-15T19:05:00Z'));

    expect(await result).toBe('20:05');
  });

  test('returns null when dismissed', async () => {
    const { result, nativeProps } = openDialog(DATE_REQUEST);

    nativeProps.onDismiss();

    expect(await result).toBeNull();
  });

  test('rejects on a native error', async () => {
    const { result, nativeProps } = openDialog(DATE_REQUEST);

    nativeProps.onError(new Error('No activity'));

    await expect(result).rejects.toThrow('No activity');
  });
});

describe('inline picker', () => {
  test('is labelled and in the language of the app', () => {
    expect(renderInlinePicker()).toMatchObject({
      accessibilityLabel: 'Geburtsdatum',
      locale: 'de-DE',
    });
  });

  test('reports the local date of the picked instant', () => {
    const onChange = jest.fn();
    const nativeProps = renderInlinePicker({ onChange });

    nativeProps.onValueChange({}, new Date('2014-01-11T23:00:00Z'));

    expect(onChange).toHaveBeenCalledWith('2014-01-12');
  });
});
