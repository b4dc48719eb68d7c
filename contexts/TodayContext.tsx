import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { getToday } from '@/lib/clock';

import { useServices } from './ServicesContext';

const TodayContext = createContext<string | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getToday(clock));

  useEffect(() => clock.subscribe(() => setToday(getToday(clock))), [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The current calendar date. It updates at midnight and on foreground. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}
