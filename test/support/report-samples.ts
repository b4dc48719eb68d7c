import times from 'lodash/times';

import { ROUTINE_SIGNS, URGENT_SIGNS } from '@/data/symptom';
import { seedDemoData } from '@/dev/demo/seed-demo-data';
import { seedDemoTherapy } from '@/dev/demo/seed-demo-therapy';
import { createReport, type Report } from '@/lib/reports/report';
import type { RangePreset } from '@/lib/reports/report-range';
import { addDays } from '@/lib/rules/time/calendar-date';
import type { AppStore } from '@/lib/store/create-app-store';
import { selectPets } from '@/lib/store/selectors/pets';
import { selectPetRecords, selectPresetRange } from '@/lib/store/selectors/reports';
import { saveCheckIn } from '@/lib/store/thunks/check-ins';
import { saveSymptom, saveWeight } from '@/lib/store/thunks/health';

import { createScores } from './check-in-factory';
import { createTestServices, TEST_TIME, TEST_TIME_ZONE } from './test-services';
import { createTestStore, seedPet, TEST_DATE } from './test-store';

const THREE_YEARS_DAY_COUNT = 1096;

const LONG_NOTE =
  'Nach der Physiotherapie auffallend müde, hat aber abends wieder mit großem Appetit gefressen. ';

const LONG_THERAPY_NAMES = [
  'Benazeprilhydrochlorid-Spironolacton-Kombinationstabletten',
  'Grünlippmuschelextrakt-Konzentrat',
  'Unterwasserlaufband-Physiotherapie',
  'Pimobendan Kautabletten',
  'Omega-3-Fettsäuren aus Lachsöl',
  'Subkutane Flüssigkeitstherapie',
  'Levothyroxin-Natrium',
  'Phosphatbinder mit Calciumcarbonat',
  'Augensalbe mit Ciclosporin',
  'Gabapentin',
  'Mariendistelextrakt',
  'Lasertherapie der Hüftgelenke',
];

/** The report of the store's first pet at `TEST_TIME`. */
function createTestReport(store: AppStore, preset: RangePreset = 30): Report {
  const state = store.getState();
  const [pet] = selectPets(state);
  const range = selectPresetRange(state, pet, preset, TEST_DATE);
  return createReport(selectPetRecords(state, pet, range), range, {
    nowMs: Date.parse(TEST_TIME),
    timeZone: TEST_TIME_ZONE,
  });
}

async function createSingleCheckInReport(): Promise<Report> {
  const store = await createTestStore();
  seedPet(store, { name: 'Clover', species: 'rabbit', totals: [54] });
  return createTestReport(store, 'all');
}

async function createDemoReport(): Promise<Report> {
  const services = createTestServices();
  await seedDemoData(services);
  return createTestReport(await createTestStore(services));
}

/** Three years with 12 therapies, many alerts, 8 urgent signs and the longest names. */
async function createCrowdedReport(): Promise<Report> {
  const services = createTestServices();
  const store = await createTestStore(services);
  const petId = seedPet(store, {
    name: 'Maximiliane Wilhelmine von Hohenschwanau',
    breed: 'Bayerischer Gebirgsschweißhund-Rauhaardackel-Mischling',
    birthDate: '2012-05-01',
    conditions: 'Chronische Niereninsuffizienz, Mitralklappenendokardiose, Arthrose. '.repeat(6),
  });
  const signs = [...ROUTINE_SIGNS.slice(0, 11), ...URGENT_SIGNS];

  times(THREE_YEARS_DAY_COUNT, (index) => {
    const date = addDays(TEST_DATE, index + 1 - THREE_YEARS_DAY_COUNT);
    const total = Math.round(58 - index / 50 + 6 * Math.sin(index / 46) + 3 * Math.sin(index ** 2));
    const notes = index % 9 === 0 ? LONG_NOTE.repeat(index === 18 ? 21 : 1) : undefined;
    const measureNotes = index % 27 === 0 ? { mobility: LONG_NOTE } : undefined;
    store.dispatch(saveCheckIn({ petId, date, scores: createScores(total), notes, measureNotes }));
    if (index % 60 === 0) {
      store.dispatch(saveWeight({ petId, date, weightKg: 24 - index / 300 }));
      store.dispatch(saveSymptom({ petId, date, sign: signs[index / 60], note: LONG_NOTE }));
    }
  });

  const nowMs = Date.parse(TEST_TIME);
  const context = { store, clock: services.clock, nowMs, today: TEST_DATE, currency: 'EUR' };
  LONG_THERAPY_NAMES.forEach((name, index) => {
    const startDaysAgo = Math.round(1050 / (index + 1));
    seedDemoTherapy(context, petId, {
      name,
      kind: (['medication', 'supplement', 'treatment'] as const)[index % 3],
      startDaysAgo,
      endDaysAgo: index === 2 ? 100 : undefined,
      dosage: { doseAmount: 12.5, doseUnit: 'mg', costPerDoseMinor: 35 * (index + 1) },
      schedule: { frequencyType: 'once_daily', reminderTimes: ['08:00'] },
      taperSteps: [{ daysAgo: startDaysAgo - 40, doseAmount: 6.25 }],
      missedDoseInterval: 8 + index,
      ratingsByDaysAgo: { [startDaysAgo - 10]: 4 },
      sideEffects:
        index % 2 === 0
          ? [{ daysAgo: startDaysAgo - 5, description: LONG_NOTE, severity: 'moderate' }]
          : [],
    });
  });
  return createTestReport(store, 'all');
}

export const REPORT_SAMPLES = {
  '1-check-in': createSingleCheckInReport,
  '30-days': createDemoReport,
  '3-years': createCrowdedReport,
};
