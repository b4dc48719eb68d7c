import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { formatPetAge } from '@/lib/i18n/pet-text';

import { useCurrentPet } from '../navigation/CurrentPetContext';

export function PetFacts(): ReactNode {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const styles = useThemedStyles(createStyles);
  const pet = useCurrentPet();
  const facts = [
    { label: t('petEditor.species'), value: t(`species.${pet.species}`) },
    { label: t('petEditor.breed'), value: pet.breed },
    { label: t('profile.age'), value: formatPetAge(pet, useToday(), localization) },
    {
      label: t('petEditor.birthDate'),
      value: pet.birthDate && formatDate(pet.birthDate, 'withYear'),
    },
  ].filter(({ value }) => value);

  return (
    <Row wrap align="stretch">
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.fact}
        >
          <AppText variant="caption" weight="medium" color="good">
            {label}
          </AppText>
          <AppText variant="button">{value}</AppText>
        </View>
      ))}
    </Row>
  );
}

const createStyles = ({ tints }: Theme) =>
  StyleSheet.create({
    fact: {
      flexGrow: 1,
      minWidth: '47%',
      maxWidth: '100%',
      paddingHorizontal: 16,
      paddingVertical: 12,
      borderRadius: RADII.tile,
      backgroundColor: tints.good,
    },
  });
