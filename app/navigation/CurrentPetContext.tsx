import { createContext, type PropsWithChildren, type ReactNode, useEffect } from 'react';

import type { Pet } from '@/data/pet';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { selectPet } from '@/lib/store/selectors/pets';

import { useAppNavigation } from './useAppNavigation';

const CurrentPetContext = createContext<Pet | null>(null);

/** Provides the pet of a route, and returns to the Pet List when that pet is deleted. */
export function CurrentPetProvider({
  petId,
  children,
}: PropsWithChildren<{ petId: string }>): ReactNode {
  const navigation = useAppNavigation();
  const pet = useAppSelector((state) => selectPet(state, petId));

  useEffect(() => {
    if (!pet) navigation.popTo('PetList');
  }, [pet, navigation]);

  return pet ? <CurrentPetContext value={pet}>{children}</CurrentPetContext> : null;
}

export function useCurrentPet(): Pet {
  return useRequiredContext(CurrentPetContext, 'CurrentPetContext');
}
