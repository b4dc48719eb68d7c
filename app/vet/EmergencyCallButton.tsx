import type { ReactNode } from 'react';

import { Button, type ButtonVariant } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';

import { useVetContact } from './useVetContact';
import { useCurrentPet } from '../navigation/CurrentPetContext';

/** Shows the out-of-hours number itself, so that it can also be dialed from another phone. */
export function EmergencyCallButton({ variant = 'tonal' }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useLocalization();
  const pet = useCurrentPet();
  const { callNumber } = useVetContact(pet);
  const phone = pet.emergencyPhone;
  if (!phone) return null;

  return (
    <Button
      // No-break spaces keep the number on one line.
      label={t('vet.callEmergency', { phone: phone.replace(/ /g, '\u00a0') })}
      icon="phone-alert"
      variant={variant}
      size="small"
      onPress={() => callNumber(phone)}
    />
  );
}
