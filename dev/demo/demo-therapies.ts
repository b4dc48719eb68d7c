import type { Dosage, Schedule, TherapyKind } from '@/data/therapy';
import type { SideEffect } from '@/data/therapy-effects';

export type DemoTherapy = {
  name: string;
  kind: TherapyKind;
  startDaysAgo: number;
  endDaysAgo?: number;
  dosage: Dosage;
  schedule: Schedule;
  /** Defaults to the first reminder time. */
  startTime?: string;
  /** A negative `daysAgo` is in the future. */
  taperSteps?: { daysAgo: number; doseAmount: number }[];
  /** Every dose with this index interval is left unlogged. */
  missedDoseInterval?: number;
  asNeededDaysAgo?: number[];
  ratingsByDaysAgo?: Record<number, number>;
  sideEffects?: ({ daysAgo: number } & Pick<SideEffect, 'description' | 'severity'>)[];
};

const ONCE_DAILY: Schedule = { frequencyType: 'once_daily', reminderTimes: ['08:00'] };

export const BISCUIT_THERAPIES: DemoTherapy[] = [
  {
    name: 'Carprofen',
    kind: 'medication',
    startDaysAgo: 70,
    endDaysAgo: 33,
    dosage: { doseAmount: 25, doseUnit: 'mg', costPerDoseMinor: 85 },
    schedule: { frequencyType: 'twice_daily', reminderTimes: ['08:00', '20:00'] },
    missedDoseInterval: 21,
    ratingsByDaysAgo: { 40: 2 },
    sideEffects: [{ daysAgo: 35, description: 'Soft stools for two days', severity: 'moderate' }],
  },
  {
    name: 'Gabapentin',
    kind: 'medication',
    startDaysAgo: 17,
    dosage: { doseAmount: 100, doseUnit: 'mg', costPerDoseMinor: 42 },
    schedule: { frequencyType: 'every_n_hours', frequencyN: 8, reminderTimes: [] },
    startTime: '06:00',
    missedDoseInterval: 25,
    ratingsByDaysAgo: { 12: 3, 0: 4 },
    sideEffects: [{ daysAgo: 15, description: 'Sleepy after the morning dose', severity: 'mild' }],
  },
  {
    name: 'Hydrotherapy',
    kind: 'treatment',
    startDaysAgo: 10,
    dosage: { doseAmount: 1, doseUnit: 'session', costPerDoseMinor: 4500 },
    schedule: { frequencyType: 'every_n_days', frequencyN: 7, reminderTimes: ['16:00'] },
  },
  {
    name: 'Fish oil',
    kind: 'supplement',
    startDaysAgo: 4,
    dosage: { doseAmount: 1, doseUnit: 'capsule', costPerDoseMinor: 20 },
    schedule: { frequencyType: 'once_daily', reminderTimes: ['09:30'] },
    missedDoseInterval: 3,
  },
  {
    name: 'Maropitant',
    kind: 'medication',
    startDaysAgo: 3,
    dosage: { doseAmount: 24, doseUnit: 'mg', costPerDoseMinor: 390 },
    schedule: { frequencyType: 'as_needed', reminderTimes: [] },
    startTime: '00:00',
    asNeededDaysAgo: [3, 2],
  },
];

export const MISO_THERAPIES: DemoTherapy[] = [
  {
    name: 'Fluids under the skin',
    kind: 'treatment',
    startDaysAgo: 60,
    dosage: { doseAmount: 100, doseUnit: 'ml', costPerDoseMinor: 250 },
    schedule: { frequencyType: 'every_n_days', frequencyN: 2, reminderTimes: ['18:00'] },
    missedDoseInterval: 14,
    ratingsByDaysAgo: { 30: 4, 3: 3 },
  },
  {
    name: 'Prednisolone',
    kind: 'medication',
    startDaysAgo: 11,
    endDaysAgo: -10,
    dosage: { doseAmount: 1, doseUnit: 'tablet' },
    schedule: ONCE_DAILY,
    taperSteps: [
      { daysAgo: 4, doseAmount: 0.5 },
      { daysAgo: -3, doseAmount: 0.25 },
    ],
  },
];

export const CLOVER_THERAPIES: DemoTherapy[] = [
  {
    name: 'Meloxicam',
    kind: 'medication',
    startDaysAgo: 90,
    dosage: { doseAmount: 0.6, doseUnit: 'ml', costPerDoseMinor: 35 },
    schedule: { frequencyType: 'once_daily', reminderTimes: ['18:30'] },
    missedDoseInterval: 40,
  },
];
