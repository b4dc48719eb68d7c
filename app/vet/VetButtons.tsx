import type { ReactNode } from 'react';

import { Button, ButtonRow } from '@/components/Button';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';

import { EmergencyCallButton } from './EmergencyCallButton';
import { ExportReportButton } from './ExportReportButton';
import { useVetContact } from './useVetContact';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function VetButtons({ isUrgent }: { isUrgent: boolean }): ReactNode {
  const { t } = useLocalization();
  const pet = useCurrentPet();
  const { callVet, emailVet } = useVetContact(pet);
  return (
    <Column gap={8}>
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
      {isUrgent && <EmergencyCallButton />}
      {isUrgent && <ExportReportButton pet={pet} />}
    </Column>
  );
}
