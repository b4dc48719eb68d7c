import { zodResolver } from '@hookform/resolvers/zod';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { RecordSheet } from '@/components/RecordSheet';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { MAX_FAVORITE_THING_COUNT, type Pet } from '@/data/pet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { createFavoriteThingsFormSchema } from '@/lib/forms/profile-forms';
import { updatePet } from '@/lib/store/thunks/pets';

import { FavoriteThingsList } from './FavoriteThingsList';
import { ProfileCard } from './ProfileCard';
import { useCurrentPet } from '../navigation/CurrentPetContext';

function FavoriteThingsSheet({ pet, message }: { pet: Pet; message: string }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const form = useForm({
    defaultValues: {
      favoriteThings: times(MAX_FAVORITE_THING_COUNT, (index) => pet.favoriteThings?.[index] ?? ''),
    },
    resolver: zodResolver(createFavoriteThingsFormSchema(localization)),
  });

  return (
    <RecordSheet
      title={t('favoriteThings.caption')}
      message={message}
      form={form}
      onSave={(changes) => dispatch(updatePet(pet.id, changes))}
    >
      {times(MAX_FAVORITE_THING_COUNT, (index) => (
        <TextField
          key={index}
          control={form.control}
          name={`favoriteThings.${index}`}
          label={t('favoriteThings.label', { number: index + 1 })}
        />
      ))}
    </RecordSheet>
  );
}

export function FavoriteThingsCard(): ReactNode {
  const { t } = useLocalization();
  const { openSheet } = useSheet();
  const pet = useCurrentPet();
  const message = t(
    pet.deceasedDate ? 'favoriteThings.memorialMessage' : 'favoriteThings.message',
    { name: pet.name },
  );

  return (
    <ProfileCard
      icon="heart-outline"
      title={t('favoriteThings.caption')}
      emptyMessage={message}
      onEdit={() => openSheet(<FavoriteThingsSheet pet={pet} message={message} />)}
    >
      {pet.favoriteThings && <FavoriteThingsList favoriteThings={pet.favoriteThings} />}
    </ProfileCard>
  );
}
