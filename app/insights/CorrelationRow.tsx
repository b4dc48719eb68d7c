import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';
import { StripedRow } from '@/components/StripedRow';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatCorrelationDetail, formatCorrelationResult } from '@/lib/i18n/insight-text';
import type { TherapyHistory } from '@/lib/rules/doses/dose-logs';
import { selectTherapyCorrelation } from '@/lib/store/selectors/insights';

import { getChangeTone } from './change-tone';
import { ConcurrentTherapiesNote } from './ConcurrentTherapiesNote';
import { useWindowEndDate } from './useWindowEndDate';
import { useAppNavigation } from '../navigation/useAppNavigation';

type Props = { history: TherapyHistory; nowMs: number };

/** One therapy's correlation over all of its treatment days. */
export function CorrelationRow({ history, nowMs }: Props): ReactNode {
  const { therapy } = history;
  const localization = useLocalization();
  const navigation = useAppNavigation();
  const range = { startDate: therapy.startDate, endDate: useWindowEndDate() };
  const correlation = useAppSelector((state) =>
    selectTherapyCorrelation(state, { history, range, nowMs }),
  );
  const result = formatCorrelationResult(correlation, localization);

  return (
    <StripedRow
      tone={THERAPY_KIND_ICONS[therapy.kind].tone}
      onPress={() =>
        navigation.navigate('TherapyDetail', { petId: therapy.petId, therapyId: therapy.id })
      }
    >
      <Row wrap justify="space-between" style={{ rowGap: 2 }}>
        <AppText variant="heading">{therapy.name}</AppText>
        {correlation.status === 'available' ? (
          <Badge label={result} tone={getChangeTone(correlation.total)} />
        ) : (
          <AppText variant="secondary" weight="medium" color="textSecondary">
            {result}
          </AppText>
        )}
      </Row>
      <AppText variant="secondary" color="textSecondary">
        {formatCorrelationDetail(correlation, localization)}
      </AppText>
      {correlation.status === 'available' && <ConcurrentTherapiesNote therapy={therapy} />}
    </StripedRow>
  );
}
