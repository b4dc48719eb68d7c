import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Icon } from '@/components/Icon';
import { SectionCaption } from '@/components/SectionCaption';
import { Column, Row } from '@/components/Stack';
import { MEASURE_ICONS } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { MAX_SCORE, MEASURES } from '@/data/check-in';
import { useAppSelector } from '@/hooks/useAppStore';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { getMeasureBand } from '@/lib/rules/scores';
import { selectLatestCheckIn } from '@/lib/store/selectors/check-ins';

import { useCurrentPet } from '../navigation/CurrentPetContext';

export function LatestScoresCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const isStacked = useStackedLayout();
  const petId = useCurrentPet().id;
  const checkIn = useAppSelector((state) => selectLatestCheckIn(state, petId));
  if (!checkIn) return null;

  return (
    <Card>
      <SectionCaption
        icon="format-list-checks"
        title={t('dashboard.latestScores')}
        detail={formatRelativeDate(checkIn.date, today, localization)}
      />
      {MEASURES.map((measure) => {
        const score = checkIn[measure];
        const name = t(`measures.${measure}.name`);
        return (
          <Row
            key={measure}
            gap={10}
            accessible
            role="group"
            aria-label={`${name}: ${t('score.measure', { score })}`}
          >
            <Icon name={MEASURE_ICONS[measure]} size={18} color="textSecondary" />
            <Column grow>
              <AppText>{name}</AppText>
            </Column>
            {!isStacked && (
              <View style={styles.bar}>
                <ProgressBar fraction={score / MAX_SCORE} tone={getMeasureBand(score)} />
              </View>
            )}
            <AppText weight="semibold" align="right" style={styles.score}>
              {score}
            </AppText>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { width: '32%' }, score: { minWidth: 20 } });
