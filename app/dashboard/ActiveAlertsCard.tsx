import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { SectionCaption } from '@/components/SectionCaption';
import { Column, Row } from '@/components/Stack';
import { StripedRow } from '@/components/StripedRow';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatAlert, formatAlertSeverity } from '@/lib/i18n/alert-text';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { selectOpenAlerts } from '@/lib/store/selectors/alerts';

import { getAlertAppearance } from '../alerts/alert-appearance';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { VetButtons } from '../vet/VetButtons';

const MAX_ROW_COUNT = 3;

export function ActiveAlertsCard(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useAppNavigation();
  const today = useToday();
  const pet = useCurrentPet();
  const alerts = useAppSelector((state) => selectOpenAlerts(state, pet.id));
  if (alerts.length === 0) return null;

  const highestSeverity = alerts[0].severity;
  const hiddenCount = alerts.length - MAX_ROW_COUNT;

  function openAlerts(): void {
    navigation.navigate('Alerts', { petId: pet.id });
  }

  return (
    <Card>
      <SectionCaption
        icon="bell-outline"
        title={t('dashboard.activeAlerts')}
        action={{ label: t('common.seeAll'), onPress: openAlerts }}
      />
      <Column gap={8}>
        {alerts.slice(0, MAX_ROW_COUNT).map((alert, index) => {
          const { tone } = getAlertAppearance(alert);
          const { title, message } = formatAlert(alert, pet, localization);
          return (
            <StripedRow key={alert.id} tone={tone} onPress={openAlerts}>
              <Row wrap justify="space-between">
                <AppText variant="secondary" weight="semibold" color={tone}>
                  {formatAlertSeverity(alert, t)}
                </AppText>
                <AppText variant="secondary" color="textSecondary">
                  {formatRelativeDate(alert.findingDate, today, localization)}
                </AppText>
              </Row>
              <AppText variant="heading">{title}</AppText>
              {index === 0 && (
                <AppText variant="secondary" color="textSecondary">
                  {message}
                </AppText>
              )}
            </StripedRow>
          );
        })}
        {hiddenCount > 0 && (
          <Button
            label={t('dashboard.moreAlerts', { count: hiddenCount })}
            variant="neutral"
            size="small"
            onPress={openAlerts}
          />
        )}
      </Column>
      {highestSeverity !== 'info' && <VetButtons isUrgent={highestSeverity === 'consult_vet'} />}
      <Disclaimer />
    </Card>
  );
}
