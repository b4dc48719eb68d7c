import type { DoseLog } from '@/data/dose-log';
import { type Therapy, therapySchema } from '@/data/therapy';
import { createTherapyFormSchema } from '@/lib/forms/therapy-form';
import {
  getNewTherapyFormValues,
  getTherapyFormValues,
  type TherapyFormValues,
} from '@/lib/forms/therapy-form-values';
import { getLocalization } from '@/lib/i18n/localization';
import { findDoseAt, type ScheduledDose } from '@/lib/rules/dose-schedule';
import { listDoseEntries } from '@/lib/rules/doses/dose-entries';
import { formatTimestamp } from '@/lib/rules/records';
import { getRegimenStartMs } from '@/lib/rules/therapies/regimens';
import { applyTherapyEdit, createTherapy, type EditMode } from '@/lib/rules/therapies/therapy-edit';
import { removePlannedStep, stopTherapy } from '@/lib/rules/therapies/therapy-lifecycle';
import { moveToTimeZone } from '@/lib/rules/therapies/time-zone-change';
import { getCalendarDate } from '@/lib/rules/time/calendar-date';
import { getLocalDateTime, resolveDateTime } from '@/lib/rules/time/wall-clock';
import { sortByDate } from '@/lib/store/selectors/partitions';
import { TEST_LOCALE, TEST_TIME_ZONE } from '@/test/support/test-services';
import { createDoseLog } from '@/test/support/therapy-factory';

type FormFields = Partial<TherapyFormValues>;

export const ONCE_DAILY = { frequencyType: 'once_daily' } as const;
export const TWICE_DAILY = { frequencyType: 'twice_daily' } as const;
export const AS_NEEDED = { frequencyType: 'as_needed' } as const;
export const EVERY_8_HOURS = {
  frequencyType: 'every_n_hours',
  frequencyN: '8',
  firstTime: '06:00',
} as const;
export const EVERY_2_DAYS = { frequencyType: 'every_n_days', frequencyN: '2' } as const;

/** Includes half-hour, midnight, negative and absent daylight-saving shifts. */
export const TIME_ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Australia/Lord_Howe',
  'America/Nuuk',
  'America/Santiago',
  'Africa/Casablanca',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

const localization = getLocalization('en', TEST_LOCALE);

function createSchema(mode: EditMode) {
  return createTherapyFormSchema({ mode, currency: 'USD', firstLogDate: undefined, localization });
}

const SCHEMAS = {
  edit: createSchema('edit'),
  step: createSchema('step'),
  restart: createSchema('restart'),
};

/**
 * One therapy, by default 10 mg once daily at 08:00, changed through the editor's form. An instance
 * is both a `TherapyHistory` and a `ZonedTime`. A `localTime` is `MM-DD HH:mm` in 2027.
 */
export class TherapyHarness {
  therapy: Therapy;
  logs: DoseLog[] = [];
  nowMs: number;
  timeZone: string;

  constructor(fields: FormFields = {}, localTime = '01-01 00:00', timeZone = TEST_TIME_ZONE) {
    this.timeZone = timeZone;
    this.nowMs = this.parseTime(localTime);
    const defaults = { name: 'Prednisolone', doseAmount: '10', doseUnit: 'mg' };
    const edit = SCHEMAS.edit.parse({
      ...getNewTherapyFormValues(this.getToday()),
      ...defaults,
      ...fields,
    });
    this.therapy = createTherapy({ id: 'therapy-1', petId: 'pet-1' }, edit, this);
  }

  parseTime(localTime: string) {
    return resolveDateTime(`2027-${localTime.replace(' ', 'T')}`, this.timeZone);
  }

  getToday() {
    return getCalendarDate(this.nowMs, this.timeZone);
  }

  setTime(localTime: string) {
    this.nowMs = this.parseTime(localTime);
    return this;
  }

  getFormValues(mode: EditMode = 'edit') {
    return getTherapyFormValues(this, mode, this, localization);
  }

  previewEdit(fields: FormFields, mode: EditMode = 'edit') {
    return applyTherapyEdit(
      this,
      SCHEMAS[mode].parse({ ...this.getFormValues(mode), ...fields }),
      this,
    );
  }

  saveEdit(fields: FormFields, mode: EditMode = 'edit') {
    const { therapy, correctedLogs } = this.previewEdit(fields, mode);
    this.therapy = therapySchema.parse(therapy);
    this.logs = this.logs.map((log) => correctedLogs.find(({ id }) => id === log.id) ?? log);
    return this;
  }

  addStep(monthDay: string, fields: FormFields) {
    return this.saveEdit({ changeDate: `2027-${monthDay}`, ...fields }, 'step');
  }

  removeStep(regimenIndex: number) {
    this.therapy = removePlannedStep(
      this,
      getRegimenStartMs(this.therapy.regimens[regimenIndex]),
      this.nowMs,
    );
    return this;
  }

  endTherapy() {
    this.therapy = stopTherapy(this.therapy, this.nowMs);
    return this;
  }

  moveToTimeZone(timeZone: string) {
    this.timeZone = timeZone;
    this.therapy = moveToTimeZone(this, timeZone, this.nowMs).therapy;
    return this;
  }

  addLog(dose: ScheduledDose) {
    const log = createDoseLog(dose, { givenAt: formatTimestamp(this.nowMs) });
    this.logs = sortByDate([...this.logs, log]);
    return this;
  }

  /** Sets the clock to `givenTime`, and logs the dose of `scheduledTime` as given. */
  giveDose(scheduledTime: string, givenTime = scheduledTime) {
    const dose = findDoseAt(this.therapy, this.parseTime(scheduledTime));
    if (!dose) throw new Error(`No dose is scheduled at ${scheduledTime}.`);
    return this.setTime(givenTime).addLog(dose);
  }

  listEntries(startMonthDay: string, endMonthDay = startMonthDay) {
    return listDoseEntries(
      this,
      { startDate: `2027-${startMonthDay}`, endDate: `2027-${endMonthDay}` },
      this.nowMs,
    );
  }

  /** Each dose as `MM-DD HH:mm amount`, in the phone's time zone. */
  listDoses(startMonthDay: string, endMonthDay = startMonthDay) {
    return this.listEntries(startMonthDay, endMonthDay).map(({ timeMs, quantity }) => {
      const localTime = getLocalDateTime(timeMs, this.timeZone).slice(5).replace('T', ' ');
      return `${localTime} ${quantity.doseAmount}${quantity.doseUnit}`;
    });
  }
}
