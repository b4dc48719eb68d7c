import { getDeviceLocale } from '@/lib/device/locale';
import type { DeviceLocale } from '@/lib/services';

/** `firstDay` is 1 for Monday and 7 for Sunday. Not every browser has `getWeekInfo`. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** Adds the two settings that expo-localization does not report in a browser. */
export function getBrowserLocale(): DeviceLocale {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();

  return {
    ...getDeviceLocale(),
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    uses24HourClock: !hour12,
  };
}
