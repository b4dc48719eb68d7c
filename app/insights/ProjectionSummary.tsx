import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column, Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Projection } from '@/lib/rules/insights/projection';

export function ProjectionSummary({ projection }: { projection: Projection }): ReactNode {
  const { t } = useLocalization();
  if (projection.status === 'insufficient') {
    return (
      <AppText variant="secondary" color="textSecondary">
        {t('insights.projection.insufficient', { count: projection.missingCheckInCount })}
      </AppText>
    );
  }

  const { endPoint } = projection;
  const [total, min, max] = [endPoint.value, endPoint.min, endPoint.max].map(Math.round);
  return (
    <Column gap={4}>
      <Row wrap justify="space-between" style={{ rowGap: 4 }}>
        <AppText weight="medium">{t('insights.projection.value', { total })}</AppText>
        <Badge label={t('insights.projection.label')} tone="neutral" />
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {min === max
          ? t('insights.projection.basis')
          : t('insights.projection.range', { min, max })}
      </AppText>
    </Column>
  );
}
