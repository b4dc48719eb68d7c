import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Measure } from '@/data/check-in';

export type PetTabParamList = {
  Dashboard: undefined;
};

type PetParams = { petId: string };

/** Routes carry ids, never records. */
export type RootStackParamList = {
  Onboarding: undefined;
  PetList: undefined;
  Settings: undefined;
  PetEditor: PetParams | undefined;
  Pet: PetParams & NavigatorScreenParams<PetTabParamList>;
  CheckIn: PetParams & { date: string; measure?: Measure };
  QuickCheckIn: PetParams & { date: string };
  History: PetParams;
  Alerts: PetParams;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
