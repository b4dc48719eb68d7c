import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { Therapy } from '@/data/therapy';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatConcurrentTherapies } from '@/lib/i18n/insight-text';
import { selectConcurrentTherapies } from '@/lib/store/selectors/insights';

import { useWindowEndDate } from './useWindowEndDate';

/** Names the other therapies that could explain a change in scores after `therapy` started. */
export function ConcurrentTherapiesNote({ therapy }: { therapy: Therapy }): ReactNode {
  const localization = useLocalization();
  const endDate = useWindowEndDate();
  const therapies = useAppSelector((state) => selectConcurrentTherapies(state, therapy, endDate));
  if (therapies.length === 0) return null;

  return (
    <AppText variant="secondary" color="textSecondary">
      {formatConcurrentTherapies(therapies, localization)}
    </AppText>
  );
}
