import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { StripedRow } from '@/components/StripedRow';
import { Touchable } from '@/components/Touchable';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { formatRecentTime } from '@/lib/i18n/date-text';
import { formatGivenTime, formatShortGapWarning, formatTimeUntil } from '@/lib/i18n/dose-text';
import { formatDoseQuantity } from '@/lib/i18n/therapy-text';
import { listDosesInSpan } from '@/lib/rules/dose-schedule';
import { isReadyToLog } from '@/lib/rules/doses/dose-entries';
import { hasNewAmount } from '@/lib/rules/doses/dose-warnings';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import type { TodayDose } from '@/lib/store/selectors/doses';
import { deleteDoseLog } from '@/lib/store/thunks/doses';

import { DoseActionButtons } from './DoseActionButtons';
import { DoseSheet } from './DoseSheet';
import { DoseStatusBadge } from './DoseStatusBadge';
import { useDoseLogger } from './useDoseLogger';

export function TodayDoseRow({
  therapy,
  entry,
  lastGivenAt,
  time,
}: TodayDose & { time: ZonedTime }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { openSheet } = useSheet();
  const dispatch = useAppDispatch();
  const isCompact = useCompactLayout();
  const logDose = useDoseLogger(therapy, entry);
  const { log, status, timeMs } = entry;
  // One-tap buttons on both a missed dose and the next one would read as a request to give both.
  const isSuperseded =
    status === 'missed' &&
    listDosesInSpan(therapy, { startMs: timeMs + 1, endMs: time.nowMs + 1 }).length > 0;
  const quantity = formatDoseQuantity(entry.quantity, localization);
  const warning = formatShortGapWarning(entry, lastGivenAt, time, localization);
  const { tone } = THERAPY_KIND_ICONS[therapy.kind];
  const timeText = formatRecentTime(timeMs, time, localization);
  const doseLabel = `${therapy.name}, ${timeText}`;
  const Layout = isCompact ? Column : Row;

  function openDoseSheet(): void {
    openSheet(<DoseSheet therapy={therapy} entry={entry} />);
  }

  return (
    <StripedRow tone={tone}>
      <Row wrap justify="space-between">
        <AppText variant="secondary" weight="semibold" color={tone}>
          {timeText}
        </AppText>
        {status === 'upcoming' ? (
          <AppText variant="secondary" color="textSecondary">
            {formatTimeUntil(timeMs, time, localization)}
          </AppText>
        ) : (
          <DoseStatusBadge status={status} />
        )}
      </Row>
      <Column gap={10} style={{ paddingTop: log || isSuperseded ? 4 : 0 }}>
        <Layout gap={8}>
          <Column grow={!isCompact}>
            <Touchable accessibilityHint={t('doses.openHint')} onPress={openDoseSheet}>
              <AppText variant="heading">{therapy.name}</AppText>
              <AppText variant="label" weight="regular" color="textSecondary">
                <AppText variant="label" weight="semibold">
                  {quantity}
                </AppText>
                {` · ${formatGivenTime(entry, lastGivenAt, time, localization)}`}
              </AppText>
            </Touchable>
          </Column>
          {log && (
            <Button
              label={t('common.undo')}
              accessibilityLabel={`${t('common.undo')}: ${doseLabel}`}
              variant="surface"
              size="small"
              onPress={() => dispatch(deleteDoseLog(log))}
            />
          )}
          {isSuperseded && (
            <Button
              label={t('common.edit')}
              accessibilityLabel={`${t('common.edit')}: ${doseLabel}`}
              variant="surface"
              size="small"
              onPress={openDoseSheet}
            />
          )}
        </Layout>
        {entry.isLoggedTwice && (
          <Badge icon="alert-outline" tone="poor" label={t('doses.loggedTwice')} />
        )}
        {lastGivenAt && hasNewAmount(therapy, entry, Date.parse(lastGivenAt)) && (
          <Badge icon="swap-vertical" tone="info" label={t('doses.newAmount', { quantity })} />
        )}
        {warning && !isSuperseded && <Banner icon="alert-outline" message={warning.message} />}
        {isReadyToLog(entry, time.nowMs) && !isSuperseded && (
          <DoseActionButtons
            doseLabel={doseLabel}
            secondaryVariant="surface"
            onSelect={(selectedStatus) => logDose({ status: selectedStatus })}
          />
        )}
      </Column>
    </StripedRow>
  );
}
