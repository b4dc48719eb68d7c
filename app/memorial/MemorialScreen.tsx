import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { IconCircle } from '@/components/IconCircle';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { updatePet } from '@/lib/store/thunks/pets';

import { MemorialPortrait } from './MemorialPortrait';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import type { ScreenProps } from '../navigation/routes';

const EFFECTS = [
  { key: 'reminders', icon: 'bell-sleep-outline' },
  { key: 'history', icon: 'book-heart-outline' },
  { key: 'reversible', icon: 'undo-variant' },
] as const;

/** Records that a pet has died, or corrects the date. */
export function MemorialScreen({ navigation }: ScreenProps<'Memorial'>): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const today = useToday();
  const pet = useCurrentPet();
  const { name } = pet;
  // Fixed at mount, so that saving does not relabel the buttons while the screen closes.
  const [isCorrection] = useState(pet.deceasedDate !== undefined);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { deceasedDate: pet.deceasedDate ?? today },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((changes) => {
    dispatch(updatePet(pet.id, changes));
    disableDiscardGuard();
    if (isCorrection) navigation.goBack();
    else navigation.popTo('Pet', { petId: pet.id, screen: 'Dashboard' });
  });

  return (
    <Screen>
      <ScreenHeader exitAction="close" />
      <ScreenBody
        footer={
          <>
            <Button
              label={isCorrection ? t('common.save') : t('memorial.confirm', { name })}
              variant="tonal"
              onPress={submitForm}
            />
            <Button
              label={isCorrection ? t('common.cancel') : t('memorial.notNow')}
              variant="plain"
              onPress={navigation.goBack}
            />
          </>
        }
      >
        <MemorialPortrait pet={pet} />
        <Column gap={4}>
          <AppText variant="title" align="center" role="heading">
            {t('memorial.title')}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t('memorial.message', { name })}
          </AppText>
        </Column>
        <Column gap={10} style={{ paddingVertical: 6 }}>
          {EFFECTS.map(({ key, icon }) => (
            <Row key={key} gap={12}>
              <IconCircle icon={icon} tone="neutral" size={38} />
              <AppText>{t(`memorial.effects.${key}`, { name })}</AppText>
            </Row>
          ))}
        </Column>
        <DateField
          control={control}
          name="deceasedDate"
          label={t('memorial.date')}
          minimumDate={pet.birthDate}
          maximumDate={today}
        />
      </ScreenBody>
    </Screen>
  );
}
