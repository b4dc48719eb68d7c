import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { RADII } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useTheme } from '@/hooks/useTheme';
import { type CheckInFormValues, hasAllScores } from '@/lib/forms/check-in-form';
import { calculateTotal, getScoreBand } from '@/lib/rules/scores';
import { addDays } from '@/lib/rules/time/calendar-date';

export function QuickTotalBanner({
  baselineDate,
}: {
  baselineDate: string | undefined;
}): ReactNode {
  const { t, formatDate } = useLocalization();
  const { tints } = useTheme();
  const today = useToday();
  const scores = useWatch<CheckInFormValues, 'scores'>({ name: 'scores' });
  const total = hasAllScores(scores) ? calculateTotal(scores) : undefined;
  const band = total === undefined ? undefined : getScoreBand(total);
  const tone = band ?? 'neutral';

  function getHint(): string {
    if (!baselineDate) return t('quickCheckIn.noBaseline');
    if (baselineDate === addDays(today, -1)) return t('quickCheckIn.fromYesterday');
    return t('quickCheckIn.fromDate', { date: formatDate(baselineDate, 'short') });
  }

  return (
    <Row gap={12} style={[styles.banner, { backgroundColor: tints[tone] }]}>
      <AppText variant="score" color={tone} align="center" style={styles.total}>
        {total ?? '?'}
      </AppText>
      <Column grow>
        <AppText variant="secondary" weight="semibold">
          {band ? t(`bands.${band}`) : t('quickCheckIn.total')}
        </AppText>
        <AppText variant="secondary">{getHint()}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: RADII.button },
  // A fixed width prevents the text from rewrapping, which would move the sliders during a drag.
  total: { width: 48 },
});
