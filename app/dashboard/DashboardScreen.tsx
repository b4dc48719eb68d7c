import type { ReactNode } from 'react';

import { ScreenBody } from '@/components/ScreenBody';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasConsultVetAlert, selectHasConsultVetAlertOn } from '@/lib/store/selectors/alerts';

import { ActiveAlertsCard } from './ActiveAlertsCard';
import { LatestScoresCard } from './LatestScoresCard';
import { RecentTotalsCard } from './RecentTotalsCard';
import { TodayCard } from './TodayCard';
import { BackfillCards } from '../doses/BackfillCards';
import { TodayDosesCard } from '../doses/TodayDosesCard';
import { MemorialDashboard } from '../memorial/MemorialDashboard';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { PermissionBanner } from '../reminders/PermissionBanner';
import { TimeZoneBanner } from '../reminders/TimeZoneBanner';
import { VetCard } from '../vet/VetCard';

export function DashboardScreen(): ReactNode {
  const { id: petId, deceasedDate } = useCurrentPet();
  const hasConsultVetAlert = useAppSelector((state) => selectHasConsultVetAlert(state, petId));
  const today = useToday();
  const isUrgentToday = useAppSelector((state) => selectHasConsultVetAlertOn(state, petId, today));
  if (deceasedDate) return <MemorialDashboard />;

  return (
    <ScreenBody>
      <PermissionBanner />
      <TimeZoneBanner />
      {isUrgentToday && <ActiveAlertsCard />}
      <TodayCard />
      {hasConsultVetAlert && !isUrgentToday && <ActiveAlertsCard />}
      <BackfillCards />
      <TodayDosesCard />
      {!hasConsultVetAlert && <ActiveAlertsCard />}
      <RecentTotalsCard />
      <LatestScoresCard />
      <VetCard />
    </ScreenBody>
  );
}
