import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getLocalDateTime, resolveDateTime, splitDateTime } from '@/lib/rules/time/wall-clock';
import type { Clock, DateTimePicker, InlinePickerProps, PickerRequest } from '@/lib/services';

import { getDeviceLocale } from './locale';

type NativePickerProps = {
  mode: PickerRequest['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
};

// The native pickers take an instant. These complete a date or a time, away from any clock change.
const REFERENCE_TIME = '12:00';
const REFERENCE_DATE = '2025-01-15';

function createInstant(date: string, time: string, timeZone: string): Date {
  return new Date(resolveDateTime(`${date}T${time}`, timeZone));
}

function formatPickerValue(instant: Date, mode: PickerRequest['mode'], timeZone: string): string {
  return splitDateTime(getLocalDateTime(instant.getTime(), timeZone))[mode];
}

/**
 * `timeZone` must be the phone's. Android's calendar reads `minimumDate` and `maximumDate` in that
 * zone whatever `timeZoneName` is, so UTC would move them by a day.
 */
function createNativeProps(
  { mode, value, minimumDate, maximumDate }: PickerRequest,
  timeZone: string,
  onChange: (value: string) => void,
): NativePickerProps {
  const convertDate = (date: string): Date => createInstant(date, REFERENCE_TIME, timeZone);

  return {
    mode,
    value: mode === 'date' ? convertDate(value) : createInstant(REFERENCE_DATE, value, timeZone),
    minimumDate: minimumDate ? convertDate(minimumDate) : undefined,
    maximumDate: maximumDate ? convertDate(maximumDate) : undefined,
    timeZoneName: timeZone,
    onValueChange: (_event, instant) => onChange(formatPickerValue(instant, mode, timeZone)),
  };
}

export function createDialogPicker(clock: Clock): DateTimePicker {
  return {
    presentation: 'dialog',
    openDialog: (request) =>
      new Promise((resolve, reject) => {
        DateTimePickerAndroid.open({
          ...createNativeProps(request, clock.getTimeZone(), resolve),
          is24Hour: getDeviceLocale().uses24HourClock,
          onDismiss: () => resolve(null),
          onError: reject,
        });
      }),
  };
}

export function createInlinePicker(clock: Clock): DateTimePicker {
  function InlinePicker({
    label,
    localeTag,
    onChange,
    ...request
  }: InlinePickerProps): ReactElement {
    return (
      <NativeDateTimePicker
        {...createNativeProps(request, clock.getTimeZone(), onChange)}
        display="spinner"
        locale={localeTag}
        accessibilityLabel={label}
        style={styles.inlinePicker}
      />
    );
  }

  return { presentation: 'inline', InlinePicker };
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
