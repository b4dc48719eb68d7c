import type { ReactNode } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import type { CheckIn } from '@/data/check-in';
import type { DateRange } from '@/data/record';
import { formatTotal } from '@/lib/i18n/score-text';
import { getTotalAxis } from '@/lib/rules/chart-axis';

import { LineChart } from './LineChart';

type Props = { checkIns: CheckIn[]; range: DateRange };

export function TotalChart({ checkIns, range }: Props): ReactNode {
  const { t } = useLocalization();
  return (
    <LineChart
      points={checkIns.map(({ date, total }) => ({ date, value: total }))}
      range={range}
      axis={getTotalAxis(checkIns.map(({ total }) => total))}
      formatValue={(total) => formatTotal(total, t)}
    />
  );
}
