import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { THERAPY_KIND_ICONS } from '@/constants/icons';
import type { Tone } from '@/constants/palette';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Therapy } from '@/data/therapy';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { formatLastGiven } from '@/lib/i18n/dose-text';
import { formatAdherence, formatRegimen, formatTherapyPeriod } from '@/lib/i18n/therapy-text';
import { getRegimenAt, isAvailableAsNeeded } from '@/lib/rules/therapies/regimens';
import { getTrailingRange } from '@/lib/rules/time/calendar-date';
import type { ZonedTime } from '@/lib/rules/time/wall-clock';
import { selectDoseSummary, selectLastGivenAt } from '@/lib/store/selectors/doses';

import { getAdherenceTone } from './adherence-tone';
import { LogDoseButton } from '../doses/LogDoseButton';
import { useAppNavigation } from '../navigation/useAppNavigation';

type LinkProps = PropsWithChildren<{ therapy: Therapy; tone?: Tone; details: string[] }>;

const ADHERENCE_DAYS = 30;

function TherapyLink({ therapy, tone, details, children }: LinkProps): ReactNode {
  const navigation = useAppNavigation();
  const isStacked = useStackedLayout();
  const isCompact = useCompactLayout();
  const kindIcon = THERAPY_KIND_ICONS[therapy.kind];
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('TherapyDetail', { petId: therapy.petId, therapyId: therapy.id })
      }
      style={isStacked ? styles.stackedLink : styles.link}
    >
      {!isCompact && <IconCircle icon={kindIcon.icon} tone={tone ?? kindIcon.tone} />}
      <Column grow={!isStacked}>
        <AppText variant="button">{therapy.name}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        ))}
      </Column>
      {children}
    </Touchable>
  );
}

export function ActiveTherapyRow({
  therapy,
  time,
}: {
  therapy: Therapy;
  time: ZonedTime;
}): ReactNode {
  const localization = useLocalization();
  const today = useToday();
  const isCompact = useCompactLayout();
  const range = getTrailingRange(today, ADHERENCE_DAYS);
  const summary = useAppSelector((state) =>
    selectDoseSummary(state, therapy.id, range, time.nowMs),
  );
  const lastGivenAt = useAppSelector((state) => selectLastGivenAt(state, therapy.id));
  const regimen = getRegimenAt(therapy, time.nowMs);
  const regimenText = formatRegimen(regimen, localization);
  const hasStarted = therapy.startDate <= today;

  if (isAvailableAsNeeded(therapy, time.nowMs)) {
    const Layout = isCompact ? Column : Row;
    return (
      <Layout gap={8}>
        <Column grow={!isCompact}>
          <TherapyLink
            therapy={therapy}
            details={compact([
              regimenText,
              lastGivenAt && upperFirst(formatLastGiven(lastGivenAt, time, localization)),
            ])}
          />
        </Column>
        <LogDoseButton therapy={therapy} />
      </Layout>
    );
  }

  const adherence = formatAdherence(summary, localization);
  return (
    <TherapyLink
      therapy={therapy}
      details={compact([
        regimenText,
        !hasStarted && formatTherapyPeriod(therapy, today, localization),
      ])}
    >
      <View role="img" aria-label={`${localization.t('therapyDetail.adherence')} ${adherence}`}>
        <Badge label={adherence} tone={getAdherenceTone(summary)} />
      </View>
    </TherapyLink>
  );
}

export function EndedTherapyRow({ therapy }: { therapy: Therapy }): ReactNode {
  const period = formatTherapyPeriod(therapy, useToday(), useLocalization());
  const isStacked = useStackedLayout();
  return (
    <TherapyLink therapy={therapy} tone="neutral" details={[period]}>
      {!isStacked && <Icon name="chevron-right" />}
    </TherapyLink>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
  stackedLink: { alignItems: 'flex-start', gap: 4 },
});
