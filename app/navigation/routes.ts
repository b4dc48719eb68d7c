import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Measure } from '@/data/check-in';
import type { EditMode } from '@/lib/rules/therapies/therapy-edit';

import type { DoseRangeKey } from '../therapies/detail/dose-range';

export type PetTabParamList = {
  Dashboard: undefined;
  Insights: undefined;
  Therapies: undefined;
  Reports: undefined;
};

type PetParams = { petId: string };
type TherapyParams = PetParams & { therapyId: string };

/** Routes carry ids, never records. */
export type RootStackParamList = {
  Onboarding: undefined;
  PetList: undefined;
  Settings: undefined;
  Sync: undefined;
  SyncJoin: undefined;
  PetEditor: PetParams | undefined;
  Pet: PetParams & NavigatorScreenParams<PetTabParamList>;
  CheckIn: PetParams & { date: string; measure?: Measure };
  QuickCheckIn: PetParams & { date: string };
  History: PetParams;
  MeasureChart: PetParams & { measure: Measure; dayCount: number };
  Alerts: PetParams;
  AlertDetail: PetParams & { alertId: string };
  PetProfile: PetParams;
  WeightHistory: PetParams;
  SymptomEditor: PetParams & { symptomId?: string };
  Memorial: PetParams;
  TherapyEditor: PetParams & { therapyId?: string; mode?: EditMode };
  TherapyDetail: TherapyParams;
  DoseLog: TherapyParams & { rangeKey: DoseRangeKey };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
