import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BandBadge } from '@/components/BandBadge';
import { Card } from '@/components/Card';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { PetAvatar } from '@/components/PetAvatar';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { TREND_ICONS } from '@/constants/icons';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Pet } from '@/data/pet';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { formatPetSummary } from '@/lib/i18n/pet-text';
import { formatTotal } from '@/lib/i18n/score-text';
import { getScoreBand } from '@/lib/rules/scores';
import { selectUnreadAlertCount } from '@/lib/store/selectors/alerts';
import { selectLatestCheckIn, selectRecentTrendDirection } from '@/lib/store/selectors/check-ins';

import { PetCardStatus } from './PetCardStatus';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function PetCard({ pet }: { pet: Pet }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const today = useToday();
  const isCompact = useCompactLayout();
  const isStacked = useStackedLayout();
  const checkIn = useAppSelector((state) => selectLatestCheckIn(state, pet.id));
  const trend = useAppSelector((state) => selectRecentTrendDirection(state, pet.id, today));
  const unreadCount = useAppSelector((state) => selectUnreadAlertCount(state, pet.id));
  const summary = formatPetSummary(pet, today, localization);
  const total = checkIn?.total;
  const totalDate =
    checkIn && checkIn.date !== today && formatRelativeDate(checkIn.date, today, localization);

  const accessibilityLabel = compact([
    pet.name,
    summary,
    total !== undefined && formatTotal(total, t),
    totalDate,
    trend && t(`trend.${trend}`),
    unreadCount > 0 && t('alerts.unread', { count: unreadCount }),
  ]).join(', ');

  const latestScore = total !== undefined && (
    <View aria-hidden style={isCompact ? styles.scoreRow : styles.scoreColumn}>
      <Row gap={2}>
        <AppText variant="score" color={getScoreBand(total)}>
          {total}
        </AppText>
        {trend && <Icon name={TREND_ICONS[trend]} color={getScoreBand(total)} />}
      </Row>
      <BandBadge total={total} />
      {totalDate && (
        <AppText variant="caption" weight="regular" color="textSecondary">
          {totalDate}
        </AppText>
      )}
    </View>
  );

  function openDashboard(): void {
    navigation.navigate('Pet', { petId: pet.id, screen: 'Dashboard' });
  }

  // The outer Touchable extends the touch target to the whole card. Screen readers use the inner
  // one, whose label also states the score and the alert count.
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={openDashboard}>
      <Card>
        <View style={isStacked ? styles.stackedIdentity : styles.identity}>
          <View style={isStacked && styles.stackedAvatar}>
            <PetAvatar pet={pet} size={68} />
            <CountBadge count={unreadCount} />
          </View>
          <Column grow={!isStacked}>
            <Touchable aria-label={accessibilityLabel} onPress={openDashboard} style={styles.name}>
              <AppText variant="subtitle">{pet.name}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {summary}
              </AppText>
            </Touchable>
            {isCompact && latestScore}
          </Column>
          {!isCompact && latestScore}
        </View>
        <PetCardStatus pet={pet} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  stackedIdentity: { gap: 8 },
  stackedAvatar: { alignSelf: 'flex-start' },
  name: { minHeight: MIN_TOUCH_SIZE },
  scoreColumn: { alignItems: 'flex-end' },
  scoreRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
