import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ExpandableList } from '@/components/ExpandableList';
import { IconButton } from '@/components/IconButton';
import { SectionCaption } from '@/components/SectionCaption';
import { Column, Row } from '@/components/Stack';
import { StripedRow } from '@/components/StripedRow';
import type { Tone } from '@/constants/palette';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Regimen } from '@/data/therapy';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useConfirmation } from '@/hooks/useConfirmation';
import { formatShortDate } from '@/lib/i18n/date-text';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatDoseCost, formatRegimenSentence, formatTimeZoneNote } from '@/lib/i18n/therapy-text';
import { listRegimenHistory } from '@/lib/rules/therapies/regimen-history';
import {
  getRegimenPhase,
  getRegimenStartMs,
  isTherapyActive,
  type RegimenPhase,
} from '@/lib/rules/therapies/regimens';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { cancelPlannedStep } from '@/lib/store/thunks/therapies';

import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const PHASE_TONES: Record<RegimenPhase, Tone> = {
  planned: 'info',
  current: 'good',
  past: 'neutral',
};
const COLLAPSED_ROW_COUNT = 6;

function RegimenRow({ regimen, time }: { regimen: Regimen; time: ZonedTime }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const { requestConfirmation } = useConfirmation();
  const { therapy } = useCurrentTherapy();
  const phase = getRegimenPhase(therapy, regimen, time.nowMs);
  const date = formatShortDate(regimen.effectiveDate, useToday(), localization);
  const details = joinDetails([
    formatDoseCost(regimen, therapy.currency, localization),
    formatTimeZoneNote(regimen, time, t),
  ]);

  function confirmCancel(): void {
    requestConfirmation({
      title: t('regimens.removeTitle'),
      message: t('regimens.removeMessage'),
      confirmLabel: t('regimens.removeConfirm'),
      onConfirm: () => dispatch(cancelPlannedStep(therapy.id, getRegimenStartMs(regimen))),
    });
  }

  return (
    <StripedRow tone={PHASE_TONES[phase]}>
      <Row gap={0}>
        <Column grow>
          <AppText variant="secondary" weight="medium" color={PHASE_TONES[phase]}>
            {t(`regimens.phases.${phase}`, { date })}
          </AppText>
          <AppText>{formatRegimenSentence(regimen, localization)}</AppText>
          {details !== '' && (
            <AppText variant="secondary" color="textSecondary">
              {details}
            </AppText>
          )}
        </Column>
        {phase === 'planned' && regimen !== therapy.regimens[0] && (
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('regimens.remove', { date })}
            onPress={confirmCancel}
          />
        )}
      </Row>
    </StripedRow>
  );
}

export function RegimensCard({ time }: { time: ZonedTime }): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const { therapy, logs } = useCurrentTherapy();

  return (
    <Card>
      <SectionCaption icon="calendar-clock-outline" title={t('regimens.caption')} />
      <ExpandableList
        items={listRegimenHistory({ therapy, logs }, time.nowMs).reverse()}
        collapsedCount={COLLAPSED_ROW_COUNT}
        renderItem={(regimen, index) => <RegimenRow key={index} regimen={regimen} time={time} />}
      />
      {isTherapyActive(therapy, time.nowMs) && (
        <Button
          label={t('regimens.addStep')}
          icon="stairs-down"
          variant="tonal"
          size="small"
          onPress={() =>
            navigation.navigate('TherapyEditor', {
              petId: therapy.petId,
              therapyId: therapy.id,
              mode: 'step',
            })
          }
        />
      )}
    </Card>
  );
}
