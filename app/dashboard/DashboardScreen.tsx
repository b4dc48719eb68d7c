import type { ReactNode } from 'react';

import { ScreenBody } from '@/components/ScreenBody';

import { ActiveAlertsCard } from './ActiveAlertsCard';
import { LatestScoresCard } from './LatestScoresCard';
import { RecentTotalsCard } from './RecentTotalsCard';
import { TodayCard } from './TodayCard';
import { VetCard } from '../vet/VetCard';

export function DashboardScreen(): ReactNode {
  return (
    <ScreenBody>
      <TodayCard />
      <ActiveAlertsCard />
      <RecentTotalsCard />
      <LatestScoresCard />
      <VetCard />
    </ScreenBody>
  );
}
