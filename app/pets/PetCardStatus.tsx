import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Pet } from '@/data/pet';
import { useAppSelector } from '@/hooks/useAppStore';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { selectHasConsultVetAlert } from '@/lib/store/selectors/alerts';
import { selectCheckIn } from '@/lib/store/selectors/check-ins';

import { DueHint } from '../doses/DueHint';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** The lower part of a pet's card: what needs the owner's attention today. */
export function PetCardStatus({ pet }: { pet: Pet }): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const today = useToday();
  const petId = pet.id;
  const isCheckedIn = useAppSelector((state) => selectCheckIn(state, petId, today) !== undefined);
  const hasConsultVetAlert = useAppSelector((state) => selectHasConsultVetAlert(state, petId));

  return (
    <>
      {hasConsultVetAlert && (
        <Touchable
          onPress={() => navigation.navigate('Alerts', { petId })}
          style={styles.consultVet}
        >
          <Icon name="stethoscope" size={20} color="poor" />
          <Column grow>
            <AppText variant="secondary" weight="medium">
              {t('petList.consultVet')}
            </AppText>
          </Column>
          <Icon name="chevron-right" size={20} color="poor" />
        </Touchable>
      )}
      {isCheckedIn ? (
        <Row wrap justify="space-between">
          <IconLabel icon="check-circle" iconColor="accent" text={t('dashboard.checkedIn')} />
          <DueHint petId={petId} />
        </Row>
      ) : (
        <>
          <DueHint petId={petId} />
          <Button
            label={t('petList.checkIn')}
            accessibilityLabel={t('petList.checkInLabel', { name: pet.name })}
            variant="tonal"
            size="small"
            onPress={() => navigation.navigate('CheckIn', { petId, date: today })}
          />
        </>
      )}
    </>
  );
}

const createStyles = ({ tints }: Theme) =>
  StyleSheet.create({
    consultVet: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: RADII.input,
      backgroundColor: tints.poor,
    },
  });
