import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardHeadline } from '@/components/CardHeadline';
import { SectionCaption } from '@/components/SectionCaption';
import { useLocalization } from '@/contexts/LocalizationContext';
import { MEASURES } from '@/data/check-in';
import {
  formatCorrelationDetail,
  formatCorrelationResult,
  formatMean,
} from '@/lib/i18n/insight-text';
import { getChangeDirection } from '@/lib/rules/insights/measure-changes';
import type { TherapyCorrelation } from '@/lib/rules/insights/therapy-correlation';

import { ConcurrentTherapiesNote } from '../../insights/ConcurrentTherapiesNote';
import { MeasureChangeRow } from '../../insights/MeasureChangeRow';
import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';

export function CorrelationCard({ correlation }: { correlation: TherapyCorrelation }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { therapy } = useCurrentTherapy();
  if (correlation.status === 'as_needed') return null;

  const isAvailable = correlation.status === 'available';
  return (
    <Card>
      <SectionCaption icon="chart-line" title={t('correlation.caption')} />
      <CardHeadline
        title={
          isAvailable
            ? t(`correlation.titles.${getChangeDirection(correlation.total)}`)
            : formatCorrelationResult(correlation, localization)
        }
        detail={formatCorrelationDetail(correlation, localization)}
      />
      {isAvailable && (
        <>
          {MEASURES.map((measure) => {
            const change = correlation.measures[measure];
            return (
              <MeasureChangeRow key={measure} measure={measure} change={change}>
                <AppText variant="secondary" color="textSecondary">
                  {t('correlation.measureMeans', {
                    baselineMean: formatMean(change.earlierMean, localization),
                    treatmentMean: formatMean(change.laterMean, localization),
                  })}
                </AppText>
              </MeasureChangeRow>
            );
          })}
          <ConcurrentTherapiesNote therapy={therapy} />
          <AppText variant="secondary" color="textSecondary">
            {t('correlation.caveat')}
          </AppText>
        </>
      )}
    </Card>
  );
}
