import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { selectHasTimeZoneMove } from '@/lib/store/selectors/doses';
import { selectSettings } from '@/lib/store/settings-slice';

import { TimeZoneSheet } from './TimeZoneSheet';

type Props = {
  /** Keeps the offer available after the owner has declined it. */
  isShownWhenDeclined?: boolean;
};

export function TimeZoneBanner({ isShownWhenDeclined = false }: Props): ReactNode {
  const { t } = useLocalization();
  const { openSheet } = useSheet();
  const time = useCurrentTime();
  const hasMoves = useAppSelector((state) => selectHasTimeZoneMove(state, time));
  const isDeclined = useAppSelector(selectSettings).declinedTimeZone === time.timeZone;
  if (!hasMoves || (isDeclined && !isShownWhenDeclined)) return null;

  return (
    <Banner
      icon="earth"
      tone="info"
      title={t('timeZone.title')}
      message={t('timeZone.message')}
      action={{ label: t('timeZone.review'), onPress: () => openSheet(<TimeZoneSheet />) }}
    />
  );
}
