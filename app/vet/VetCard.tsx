import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';

import { useVetContact } from './useVetContact';
import { VetContactSheet } from './VetContactSheet';
import { useCurrentPet } from '../navigation/CurrentPetContext';

export function VetCard(): ReactNode {
  const { t } = useLocalization();
  const { openSheet } = useSheet();
  const pet = useCurrentPet();
  const { callVet, emailVet, callNumber } = useVetContact(pet);
  const { vetName, vetPhone, vetEmail, emergencyPhone } = pet;
  const hasContactDetails = Boolean(vetPhone ?? vetEmail ?? emergencyPhone);
  if (pet.deceasedDate && !hasContactDetails) return null;

  function openEditor(): void {
    openSheet(<VetContactSheet pet={pet} />);
  }

  const editAction = {
    label: t('common.edit'),
    accessibilityLabel: t('vet.editLabel'),
    onPress: openEditor,
  };

  return (
    <Card>
      <SectionCaption
        icon="stethoscope"
        title={t('vet.caption')}
        action={hasContactDetails ? editAction : undefined}
      />
      {vetName !== undefined && <AppText variant="heading">{vetName}</AppText>}
      {hasContactDetails ? (
        <ListGroup>
          {vetPhone !== undefined && (
            <ListRow icon="phone" label={t('vet.phone')} value={vetPhone} onPress={callVet} />
          )}
          {emergencyPhone !== undefined && (
            <ListRow
              icon="phone-alert"
              label={t('vet.emergency')}
              value={emergencyPhone}
              onPress={() => callNumber(emergencyPhone)}
            />
          )}
          {vetEmail !== undefined && (
            <ListRow
              icon="email-outline"
              label={t('vet.email')}
              value={vetEmail}
              onPress={emailVet}
            />
          )}
        </ListGroup>
      ) : (
        <>
          <AppText color="textSecondary">{t('vet.emptyMessage')}</AppText>
          <Button
            label={t('vet.add')}
            icon="plus"
            variant="tonal"
            size="small"
            onPress={openEditor}
          />
        </>
      )}
    </Card>
  );
}
