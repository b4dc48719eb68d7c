import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinDetails } from '@/lib/i18n/join-details';
import { formatRegimen, formatTherapyPeriod } from '@/lib/i18n/therapy-text';
import { getCurrentRegimen, isTherapyActive } from '@/lib/rules/therapies/regimens';
import { selectTherapyCorrelation } from '@/lib/store/selectors/insights';

import { CorrelationCard } from './CorrelationCard';
import { type DoseRangeKey, getDoseRange } from './dose-range';
import { DoseLogCard } from './DoseLogCard';
import { DoseRangeSelector } from './DoseRangeSelector';
import { RatingsCard } from './RatingsCard';
import { RegimensCard } from './RegimensCard';
import { SideEffectsCard } from './SideEffectsCard';
import { TherapyActions } from './TherapyActions';
import { TherapyStatTiles } from './TherapyStatTiles';
import { useCurrentPet } from '../../navigation/CurrentPetContext';
import { useCurrentTherapy } from '../../navigation/CurrentTherapyContext';
import type { ScreenProps } from '../../navigation/routes';

export function TherapyDetailScreen({
  route,
  navigation,
}: ScreenProps<'TherapyDetail'>): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const time = useCurrentTime();
  const history = useCurrentTherapy();
  const { therapy } = history;
  const isEditable = !useCurrentPet().deceasedDate;
  const [rangeKey, setRangeKey] = useState<DoseRangeKey>(
    therapy.endDate && therapy.endDate < today ? 'all' : 30,
  );
  const range = getDoseRange(rangeKey, today);
  const correlation = useAppSelector((state) =>
    selectTherapyCorrelation(state, { history, range, nowMs: time.nowMs }),
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`therapyKinds.${therapy.kind}`)}
        trailing={
          isEditable && (
            <IconButton
              icon="pencil-outline"
              label={t('therapyEditor.titles.edit')}
              onPress={() => navigation.navigate('TherapyEditor', route.params)}
            />
          )
        }
      />
      <ScreenBody>
        <Column align="center" gap={2}>
          <IconCircle {...THERAPY_KIND_ICONS[therapy.kind]} size={72} />
          <AppText variant="title" align="center" role="heading" style={{ paddingTop: 6 }}>
            {therapy.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {joinDetails([
              formatRegimen(getCurrentRegimen(therapy, time.nowMs), localization),
              formatTherapyPeriod(therapy, today, localization),
            ])}
          </AppText>
          {!isTherapyActive(therapy, time.nowMs) && (
            <Row style={{ paddingTop: 4 }}>
              <Badge icon="archive-outline" tone="neutral" label={t('therapyDetail.ended')} />
            </Row>
          )}
        </Column>
        <DoseRangeSelector rangeKey={rangeKey} onSelect={setRangeKey} />
        <TherapyStatTiles range={range} time={time} correlation={correlation} />
        <DoseLogCard rangeKey={rangeKey} time={time} />
        <RegimensCard time={time} />
        <CorrelationCard correlation={correlation} />
        <RatingsCard />
        <SideEffectsCard />
        {isEditable && <TherapyActions time={time} />}
      </ScreenBody>
    </Screen>
  );
}
