import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Disclaimer } from '@/components/Disclaimer';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatAlert } from '@/lib/i18n/alert-text';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';

import { useCurrentPet } from '../navigation/CurrentPetContext';
import { VetButtons } from '../vet/VetButtons';

/** Shows the open `weight_loss` alert where weights are entered. */
export function WeightLossBanner(): ReactNode {
  const localization = useLocalization();
  const pet = useCurrentPet();
  const alert = useAppSelector((state) =>
    selectOpenAlerts(state, pet.id).find(({ rule }) => rule === 'weight_loss'),
  );
  if (!alert) return null;

  return (
    <>
      <Banner icon="alert-outline" tone="fair" {...formatAlert(alert, pet, localization)} />
      <VetButtons isUrgent={false} />
      <Disclaimer />
    </>
  );
}
