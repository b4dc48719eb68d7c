import type { ReactNode } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import type { CheckIn } from '@/data/check-in';
import { formatTotal } from '@/lib/i18n/score-text';
import { getTotalAxis, listChartPoints } from '@/lib/rules/insights/chart-axis';

import { LineChart, type LineChartProps } from './LineChart';

type Props = { checkIns: CheckIn[] } & Pick<
  LineChartProps,
  'range' | 'markers' | 'projectedPoints'
>;

export function TotalChart({ checkIns, ...chartProps }: Props): ReactNode {
  const { t } = useLocalization();
  const totals = checkIns.map(({ total }) => total);
  const projectedMinimums = chartProps.projectedPoints?.map(({ min }) => min) ?? [];
  return (
    <LineChart
      points={listChartPoints(checkIns, 'total')}
      axis={getTotalAxis([...totals, ...projectedMinimums])}
      formatValue={(total) => formatTotal(total, t)}
      {...chartProps}
    />
  );
}
