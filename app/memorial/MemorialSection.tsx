import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { PetAvatar } from '@/components/PetAvatar';
import { SectionCaption } from '@/components/SectionCaption';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatLifeSpan } from '@/lib/i18n/pet-text';
import { selectDeceasedPets } from '@/lib/store/selectors/pets';

import { useAppNavigation } from '../navigation/useAppNavigation';

/** The pets that have died, below the others on the Pet List. */
export function MemorialSection(): ReactNode {
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const pets = useAppSelector(selectDeceasedPets);
  if (pets.length === 0) return null;

  return (
    <Column gap={12} style={styles.section}>
      <SectionCaption
        icon="flower-outline"
        color="textSecondary"
        title={localization.t('memorial.section')}
      />
      <ListGroup>
        {pets.map((pet) => (
          <Touchable
            key={pet.id}
            aria-label={`${pet.name}, ${formatLifeSpan(pet, localization)}`}
            onPress={() => navigation.navigate('Pet', { petId: pet.id, screen: 'Dashboard' })}
            style={styles.row}
          >
            <PetAvatar pet={pet} size={52} />
            <Column grow>
              <AppText variant="heading">{pet.name}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {formatLifeSpan(pet, localization)}
              </AppText>
            </Column>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </Touchable>
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: 8, paddingBottom: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
});
