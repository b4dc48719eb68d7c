import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { useLocalization } from '@/contexts/LocalizationContext';

import { useVetContact } from './useVetContact';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function VetButtons({ isUrgent }: { isUrgent: boolean }): ReactNode {
  const { t } = useLocalization();
  const { callVet, emailVet } = useVetContact(useCurrentPet());
  return (
    <ButtonRow>
      <Button
        label={t('vet.channels.phone.action')}
        icon="phone"
        size="small"
        variant={isUrgent ? 'primary' : 'tonal'}
        onPress={callVet}
      />
      <Button
        label={t('vet.channels.email.action')}
        icon="email-outline"
        size="small"
        variant="tonal"
        onPress={emailVet}
      />
    </ButtonRow>
  );
}
