import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { IconLabel } from '@/components/IconLabel';
import { Column, Row } from '@/components/Stack';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useToday } from '@/contexts/TodayContext';
import type { Alert } from '@/data/alert';
import { useAppDispatch } from '@/hooks/useAppStore';
import { formatAlert, formatAlertSeverity } from '@/lib/i18n/alert-text';
import { formatRelativeDate } from '@/lib/i18n/date-text';
import { acknowledgeAlert, resolveAlert } from '@/lib/store/thunks/alerts';

import { getAlertAppearance } from './alert-appearance';
import { useCurrentPet } from '../navigation/CurrentPetContext';
import { VetButtons } from '../vet/VetButtons';

export function AlertCard({ alert }: { alert: Alert }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const today = useToday();
  const pet = useCurrentPet();
  const { title, message } = formatAlert(alert, pet, localization);
  const { icon, tone } = getAlertAppearance(alert);
  const isOpen = alert.state !== 'resolved' && !pet.deceasedDate;
  // Every `consult_vet` message urges the owner to get help, which is too late once the pet has died.
  const showsMessage = !pet.deceasedDate || alert.severity !== 'consult_vet';

  // The card has no `aria-label`, because TalkBack would read that instead of the card's text.
  return (
    <Card role="group">
      <Row wrap justify="space-between">
        <Badge label={formatAlertSeverity(alert, t)} icon={icon} tone={isOpen ? tone : 'neutral'} />
        <AppText variant="secondary" color="textSecondary">
          {formatRelativeDate(alert.findingDate, today, localization)}
        </AppText>
      </Row>
      <Column gap={2}>
        <AppText variant="subtitle" role="heading">
          {title}
        </AppText>
        {showsMessage && <AppText color="textSecondary">{message}</AppText>}
      </Column>
      {alert.state === 'acknowledged' && (
        <IconLabel icon="eye-check-outline" text={t('alerts.acknowledged')} />
      )}
      {alert.resolvedBy && alert.resolvedDate && (
        <IconLabel
          icon="check-circle"
          iconColor="accent"
          text={t(`alerts.resolvedBy.${alert.resolvedBy}`, {
            date: formatRelativeDate(alert.resolvedDate, today, localization),
          })}
        />
      )}
      {isOpen && (
        <Column gap={8}>
          {alert.severity !== 'info' && <VetButtons isUrgent={alert.severity === 'consult_vet'} />}
          <ButtonRow>
            {alert.state === 'new' && (
              <Button
                label={t('alerts.acknowledge')}
                variant="neutral"
                size="small"
                onPress={() => dispatch(acknowledgeAlert(alert))}
              />
            )}
            <Button
              label={t('alerts.resolve')}
              variant="neutral"
              size="small"
              onPress={() => dispatch(resolveAlert(alert))}
            />
          </ButtonRow>
        </Column>
      )}
      <Disclaimer />
    </Card>
  );
}
