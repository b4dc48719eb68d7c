import type glyphMap from '@/assets/icon-font/glyph-map.json';
import type { AlertSeverity } from '@/data/alert';
import type { Measure } from '@/data/check-in';
import type { Species } from '@/data/pet';
import type { TherapyKind } from '@/data/therapy';
import type { DoseStatus } from '@/lib/rules/doses/dose-entries';
import type { TrendDirection } from '@/lib/rules/insights/trend';

import type { Tone } from './palette';

/** If the compiler rejects the name of a Material Design icon, run `npm run icon-font`. */
export type IconName = keyof typeof glyphMap;

export type TonedIcon = { icon: IconName; tone: Tone };

export const MEASURE_ICONS: Record<Measure, IconName> = {
  appetite: 'food-drumstick',
  hydration: 'water',
  hygiene: 'shimmer',
  happiness: 'emoticon-happy',
  mobility: 'paw',
  goodDays: 'white-balance-sunny',
  comfort: 'heart',
};

export const TREND_ICONS: Record<TrendDirection, IconName> = {
  improving: 'arrow-top-right',
  steady: 'arrow-right',
  declining: 'arrow-bottom-right',
};

export const SPECIES_ICONS: Record<Species, TonedIcon> = {
  dog: { icon: 'dog', tone: 'fair' },
  cat: { icon: 'cat', tone: 'medication' },
  rabbit: { icon: 'rabbit', tone: 'info' },
  other: { icon: 'paw', tone: 'good' },
};

export const ALERT_SEVERITY_ICONS: Record<AlertSeverity, TonedIcon> = {
  info: { icon: 'information-outline', tone: 'info' },
  warning: { icon: 'alert-outline', tone: 'fair' },
  consult_vet: { icon: 'stethoscope', tone: 'poor' },
};

export const THERAPY_KIND_ICONS: Record<TherapyKind, TonedIcon> = {
  medication: { icon: 'pill', tone: 'medication' },
  supplement: { icon: 'leaf', tone: 'info' },
  treatment: { icon: 'hand-heart', tone: 'good' },
};

export const DOSE_STATUS_ICONS: Record<DoseStatus, TonedIcon> = {
  given: { icon: 'check', tone: 'good' },
  late: { icon: 'clock-outline', tone: 'fair' },
  skipped: { icon: 'minus', tone: 'info' },
  missed: { icon: 'close', tone: 'poor' },
  due: { icon: 'bell-outline', tone: 'fair' },
  upcoming: { icon: 'timer-sand', tone: 'info' },
};
