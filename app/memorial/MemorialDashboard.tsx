import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { formatLifeSpan } from '@/lib/i18n/pet-text';

import { MemorialPortrait } from './MemorialPortrait';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { FavoriteThingsList } from '../profile/FavoriteThingsList';

/** Replaces the Dashboard of a pet that has died. Scores are shown only when the owner asks. */
export function MemorialDashboard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const pet = useCurrentPet();

  return (
    <ScreenBody>
      <Column gap={22} justify="center" style={{ flexGrow: 1 }}>
        <MemorialPortrait pet={pet} />
        <Column gap={2}>
          <AppText variant="title" align="center" role="heading">
            {t('memorial.dashboardTitle', { name: pet.name })}
          </AppText>
          <AppText color="textSecondary" align="center">
            {formatLifeSpan(pet, localization)}
          </AppText>
        </Column>
        {pet.favoriteThings && (
          <FavoriteThingsList favoriteThings={pet.favoriteThings} justify="center" />
        )}
        <AppText color="textSecondary" align="center">
          {t('memorial.dashboardMessage')}
        </AppText>
        <Button
          label={t('history.open')}
          icon="calendar-month-outline"
          variant="tonal"
          onPress={() => navigation.navigate('History', { petId: pet.id })}
        />
      </Column>
    </ScreenBody>
  );
}
