import { alertsFlow } from './alerts';
import { checkInFlow } from './check-in';
import { firstRunFlow } from './first-run';
import { recoveryFlow } from './recovery';
import { settingsFlow } from './settings';
import { therapiesFlow } from './therapies';

export const FLOWS = [
  firstRunFlow,
  checkInFlow,
  alertsFlow,
  therapiesFlow,
  settingsFlow,
  recoveryFlow,
];
