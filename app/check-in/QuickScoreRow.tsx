import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ScoreSlider } from '@/components/ScoreSlider';
import { Column, Row } from '@/components/Stack';
import { MEASURE_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Measure } from '@/data/check-in';

import { useScoreField } from './useScoreField';

type Props = { measure: Measure; baselineScore: number | undefined };

export function QuickScoreRow({ measure, baselineScore }: Props): ReactNode {
  const { t } = useLocalization();
  const { sliderProps, error } = useScoreField(measure);
  const { label, score } = sliderProps;

  return (
    <Column>
      <Row>
        <Icon name={MEASURE_ICONS[measure]} size={18} color="accent" />
        <Row grow wrap justify="space-between">
          <AppText weight="medium">{label}</AppText>
          {error !== undefined && <Badge label={t('checkIn.unansweredValue')} tone="poor" />}
          {baselineScore !== undefined && baselineScore !== score && (
            <Badge
              label={t('quickCheckIn.previousScore', { score: baselineScore })}
              tone="neutral"
            />
          )}
        </Row>
        <AppText variant="heading">{score ?? '–'}</AppText>
      </Row>
      <ScoreSlider {...sliderProps} />
    </Column>
  );
}
