import { createContext, type PropsWithChildren, type ReactNode, useEffect } from 'react';

import { useAppSelector } from '@/hooks/useAppStore';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { selectTherapyHistory } from '@/lib/store/selectors/therapies';

import { useCurrentPet } from './CurrentPetContext';
import { useAppNavigation } from './useAppNavigation';

export const CurrentTherapyContext = createContext<TherapyHistory | null>(null);

/** Provides the therapy of a route, and returns to the Therapies tab when it is deleted. */
export function CurrentTherapyProvider({
  therapyId,
  children,
}: PropsWithChildren<{ therapyId: string }>): ReactNode {
  const navigation = useAppNavigation();
  const petId = useCurrentPet().id;
  const history = useAppSelector((state) => selectTherapyHistory(state, therapyId));

  useEffect(() => {
    if (!history) navigation.popTo('Pet', { petId, screen: 'Therapies' });
  }, [history, navigation, petId]);

  return history ? <CurrentTherapyContext value={history}>{children}</CurrentTherapyContext> : null;
}

export function useCurrentTherapy(): TherapyHistory {
  return useRequiredContext(CurrentTherapyContext, 'CurrentTherapyContext');
}
