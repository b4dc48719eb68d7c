import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PetAvatar } from '@/components/PetAvatar';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';

import { ConditionsCard } from './ConditionsCard';
import { FavoriteThingsCard } from './FavoriteThingsCard';
import { PetFacts } from './PetFacts';
import { MemorialActions } from '../memorial/MemorialActions';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import type { ScreenProps } from '../navigation/routes';
import { SymptomsCard } from '../symptoms/SymptomsCard';
import { VetCard } from '../vet/VetCard';
import { WeightCard } from '../weight/WeightCard';

export function PetProfileScreen({ navigation }: ScreenProps<'PetProfile'>): ReactNode {
  const { t } = useLocalization();
  const pet = useCurrentPet();

  return (
    <Screen>
      <ScreenHeader
        title={t('profile.title')}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={t('petEditor.editTitle')}
            onPress={() => navigation.navigate('PetEditor', { petId: pet.id })}
          />
        }
      />
      <ScreenBody>
        <Column align="center" gap={10}>
          <PetAvatar pet={pet} size={148} />
          <AppText variant="title" align="center" role="heading">
            {pet.name}
          </AppText>
        </Column>
        <PetFacts />
        <ConditionsCard />
        <WeightCard />
        <SymptomsCard />
        <FavoriteThingsCard />
        <VetCard />
        <MemorialActions />
      </ScreenBody>
    </Screen>
  );
}
