import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PetAvatar } from '@/components/PetAvatar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { formatPetSummary } from '@/lib/i18n/pet-text';
import { selectUnreadAlertCount } from '@/lib/store/selectors/alerts';

import { useCurrentPet } from './CurrentPetContext';
import { useAppNavigation } from './useAppNavigation';

const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE };

export function PetHeader(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const isCompact = useCompactLayout();
  const pet = useCurrentPet();
  const petId = pet.id;
  const summary = formatPetSummary(pet, useToday(), localization);
  const unreadCount = useAppSelector((state) => selectUnreadAlertCount(state, petId));

  return (
    <ScreenHeader
      trailing={
        <>
          <IconButton
            icon="calendar-month-outline"
            label={t('history.title', { name: pet.name })}
            onPress={() => navigation.navigate('History', { petId })}
          />
          {!pet.deceasedDate && (
            <IconButton
              icon="bell-outline"
              label={
                unreadCount > 0
                  ? `${t('alerts.open')}, ${t('alerts.unread', { count: unreadCount })}`
                  : t('alerts.open')
              }
              badgeCount={unreadCount}
              onPress={() => navigation.navigate('Alerts', { petId })}
            />
          )}
        </>
      }
    >
      <Touchable
        aria-label={t('dashboard.openPet', { name: pet.name, summary })}
        onPress={() => navigation.navigate('PetProfile', { petId })}
        style={styles.identity}
      >
        {!isCompact && <PetAvatar pet={pet} size={MIN_TOUCH_SIZE} />}
        <Column grow>
          <AppText variant="heading" {...SINGLE_LINE_PROPS}>
            {pet.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" {...SINGLE_LINE_PROPS}>
            {summary}
          </AppText>
        </Column>
      </Touchable>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
});
