import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { getSteppedScore, ScoreSlider } from '@/components/ScoreSlider';
import { Column, Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { MAX_SCORE, type Measure } from '@/data/check-in';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatScoreLevel, formatSpokenScore } from '@/lib/i18n/score-text';
import { getMeasureBand } from '@/lib/rules/scores';

import { useScoreField } from './useScoreField';

export function ScoreCard({ measure }: { measure: Measure }): ReactNode {
  const { t } = useLocalization();
  const { sliderProps, error } = useScoreField(measure);
  const { score, onChange } = sliderProps;
  const isStacked = useStackedLayout();

  function stepScore(step: 1 | -1): void {
    const nextScore = getSteppedScore(score, step);
    onChange(nextScore);
    AccessibilityInfo.announceForAccessibility(formatSpokenScore(measure, nextScore, t));
  }

  return (
    <Card style={{ gap: 2, paddingTop: 14 }}>
      <Row justify="space-between">
        <IconButton
          icon="minus"
          label={t('checkIn.decrease')}
          isDisabled={score === 0}
          onPress={() => stepScore(-1)}
        />
        <AppText variant="display" color={score === null ? 'inputBorder' : getMeasureBand(score)}>
          {score ?? '?'}
        </AppText>
        <IconButton
          icon="plus"
          label={t('checkIn.increase')}
          isDisabled={score === MAX_SCORE}
          onPress={() => stepScore(1)}
        />
      </Row>
      <Column align="center">
        {error ? (
          <FieldError message={error} />
        ) : (
          <AppText weight="medium" align="center" color={score === null ? 'textSecondary' : 'text'}>
            {score === null ? t('checkIn.unanswered') : formatScoreLevel(measure, score, t)}
          </AppText>
        )}
      </Column>
      <ScoreSlider {...sliderProps} />
      <Row wrap={isStacked} justify="space-between" align="flex-start" gap={isStacked ? 4 : 16}>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(['0', t(`measures.${measure}.lowest`)])}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align={isStacked ? 'left' : 'right'}>
          {joinDetails([`${MAX_SCORE}`, t(`measures.${measure}.highest`)])}
        </AppText>
      </Row>
    </Card>
  );
}
