import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { RecordSheet } from '@/components/RecordSheet';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import type { Pet } from '@/data/pet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { createConditionsFormSchema } from '@/lib/forms/profile-forms';
import { updatePet } from '@/lib/store/thunks/pets';

import { ProfileCard } from './ProfileCard';
import { useCurrentPet } from '../navigation/CurrentPetContext';

function ConditionsSheet({ pet }: { pet: Pet }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const form = useForm({
    defaultValues: { conditions: pet.conditions ?? '' },
    resolver: zodResolver(createConditionsFormSchema(localization)),
  });

  return (
    <RecordSheet
      title={t('conditions.caption')}
      message={t('conditions.message')}
      form={form}
      onSave={(changes) => dispatch(updatePet(pet.id, changes))}
    >
      <TextField
        control={form.control}
        name="conditions"
        label={t('conditions.label')}
        multiline
        autoFocus
      />
    </RecordSheet>
  );
}

export function ConditionsCard(): ReactNode {
  const { t } = useLocalization();
  const { openSheet } = useSheet();
  const pet = useCurrentPet();
  return (
    <ProfileCard
      icon="clipboard-pulse-outline"
      title={t('conditions.caption')}
      emptyMessage={t(pet.deceasedDate ? 'conditions.noneRecorded' : 'conditions.message')}
      onEdit={() => openSheet(<ConditionsSheet pet={pet} />)}
    >
      {pet.conditions && <AppText>{pet.conditions}</AppText>}
    </ProfileCard>
  );
}
