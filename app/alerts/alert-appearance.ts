import { ALERT_SEVERITY_ICONS, type TonedIcon } from '@/constants/icons';
import type { Alert } from '@/data/alert';

export function getAlertAppearance(alert: Alert): TonedIcon {
  if (alert.category === 'above_baseline') return { icon: 'trending-up', tone: 'good' };
  return ALERT_SEVERITY_ICONS[alert.severity];
}
