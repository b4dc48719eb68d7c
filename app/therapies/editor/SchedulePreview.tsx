import { type ReactNode, use } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { FactRow } from '@/components/FactRow';
import { SectionCaption } from '@/components/SectionCaption';
import { Column } from '@/components/Stack';
import { StripedRow } from '@/components/StripedRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { TherapyFormValues } from '@/lib/forms/therapy-form-values';
import { formatRelativeDateTime } from '@/lib/i18n/date-text';
import { joinDetails } from '@/lib/i18n/join-details';
import {
  formatDoseCost,
  formatDoseQuantity,
  formatRegimenSentence,
  formatTherapyPeriod,
} from '@/lib/i18n/therapy-text';
import { listNextDoses } from '@/lib/rules/dose-schedule';
import { hasDoseHistory } from '@/lib/rules/therapies/edited-regimen';
import { isGapShort } from '@/lib/rules/therapies/first-dose';
import { isIntervalFrequency } from '@/lib/rules/therapies/regimens';
import { getEarliestChangeMs } from '@/lib/rules/therapies/schedule-change';
import { getDayStartMs } from '@/lib/rules/time/wall-clock';

import { CurrentTherapyContext } from '../../navigation/CurrentTherapyContext';
import { TransitionSummary } from '../TransitionSummary';
import { FirstDoseFields } from './FirstDoseFields';
import type { EditPreview } from './useTherapyForm';

type Props = { getPreview: (values: TherapyFormValues) => EditPreview | undefined };

const PREVIEW_DOSE_COUNT = 3;

function PreviewDetails({ edit, therapy, transition }: EditPreview): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const time = useCurrentTime();
  const history = use(CurrentTherapyContext);
  const { mode, details, dosage, schedule } = edit;
  const firstUnloggedMs = history ? getEarliestChangeMs(history, time.nowMs) : time.nowMs;
  const changeMs =
    mode === 'step' ? getDayStartMs(edit.changeDate, time.timeZone) : firstUnloggedMs;
  const nextDoses = listNextDoses(therapy, Math.max(firstUnloggedMs, changeMs), PREVIEW_DOSE_COUNT);
  const period = { ...details, startDate: mode === 'edit' ? details.startDate : edit.changeDate };
  const isRunning =
    mode === 'edit' && history !== null && hasDoseHistory(history, details.startDate, time.nowMs);

  // An every-N schedule can be shifted without changing anything else about it.
  const isShiftable = isRunning && isIntervalFrequency(schedule.frequencyType);
  const firstDoseMs =
    transition?.firstDoseMs ?? (isShiftable ? nextDoses.at(0)?.timeMs : undefined);

  return (
    <>
      <CardHeadline
        title={formatRegimenSentence({ ...dosage, ...schedule }, localization)}
        detail={joinDetails([
          // An edit to a running therapy does not apply from its start date.
          !isRunning && formatTherapyPeriod(period, today, localization),
          formatDoseCost(dosage, details.currency, localization),
        ])}
      />
      {transition?.firstDoseMs !== undefined && (
        <StripedRow tone="info">
          <TransitionSummary transition={transition} time={time} />
        </StripedRow>
      )}
      {transition && isGapShort(transition, schedule) && (
        <Banner
          icon="alert-outline"
          title={t('transition.shortTitle')}
          message={t('transition.shortMessage')}
        />
      )}
      {firstDoseMs !== undefined && <FirstDoseFields therapy={therapy} firstDoseMs={firstDoseMs} />}
      <Column gap={4}>
        <AppText variant="label" weight={nextDoses.length > 0 ? 'semibold' : 'regular'}>
          {nextDoses.length > 0 ? t('therapyEditor.nextDoses') : t('therapyEditor.noNextDoses')}
        </AppText>
        {nextDoses.map(({ timeMs, regimen }) => (
          <FactRow
            key={timeMs}
            label={formatRelativeDateTime(timeMs, time, localization)}
            value={formatDoseQuantity(regimen, localization)}
          />
        ))}
      </Column>
    </>
  );
}

export function SchedulePreview({ getPreview }: Props): ReactNode {
  const { t } = useLocalization();
  // The name is blanked, so that typing it does not re-render the preview.
  const preview = getPreview(
    useWatch({ compute: (values: TherapyFormValues) => ({ ...values, name: '' }) }),
  );
  return (
    <Card>
      <SectionCaption icon="calendar-check-outline" title={t('therapyEditor.preview')} />
      {preview ? (
        <PreviewDetails {...preview} />
      ) : (
        <AppText color="textSecondary">{t('therapyEditor.previewEmpty')}</AppText>
      )}
    </Card>
  );
}
