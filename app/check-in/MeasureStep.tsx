import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentTitle } from '@/components/AccentTitle';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Measure } from '@/data/check-in';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { ScoreCard } from './ScoreCard';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { FavoriteThingsList } from '../profile/FavoriteThingsList';

export function MeasureStep({ measure }: { measure: Measure }): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  const { name, species, favoriteThings } = useCurrentPet();
  const questions = t(`questions.${species}.${measure}`, { name, returnObjects: true });

  return (
    <>
      <Column>
        <AppText variant="secondary" weight="medium" color="accent">
          {t(`measures.${measure}.caption`)}
        </AppText>
        <AccentTitle markup={t(`measures.${measure}.title`)} name={name} />
      </Column>
      <View style={styles.questions}>
        {questions.map((question) => (
          <Row key={question} gap={10} align="flex-start">
            <AppText variant="label" weight="bold" color="accent" aria-hidden>
              •
            </AppText>
            <Column grow>
              <AppText variant="label" weight="regular">
                {question}
              </AppText>
            </Column>
          </Row>
        ))}
        {measure === 'happiness' && favoriteThings && (
          <>
            <AppText variant="label">{t('favoriteThings.question', { name })}</AppText>
            <FavoriteThingsList favoriteThings={favoriteThings} />
          </>
        )}
      </View>
      <ScoreCard measure={measure} />
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    questions: {
      gap: 8,
      padding: 14,
      borderRadius: RADII.row,
      backgroundColor: colors.surfaceMuted,
    },
  });
