import { alertsFlow } from './alerts';
import { backupFlow } from './backup';
import { checkInFlow } from './check-in';
import { deviceFailuresFlow } from './device-failures';
import { firstRunFlow } from './first-run';
import { healthFlow } from './health';
import { insightsFlow } from './insights';
import { longNamesFlow } from './long-names';
import { recoveryFlow } from './recovery';
import { remindersFlow } from './reminders';
import { reportsFlow } from './reports';
import { settingsFlow } from './settings';
import { syncFailuresFlow, syncFlow } from './sync';
import { therapiesFlow } from './therapies';
import { therapyLifecycleFlow } from './therapy-lifecycle';

export const FLOWS = [
  firstRunFlow,
  checkInFlow,
  alertsFlow,
  insightsFlow,
  therapiesFlow,
  therapyLifecycleFlow,
  remindersFlow,
  healthFlow,
  reportsFlow,
  settingsFlow,
  backupFlow,
  syncFlow,
  syncFailuresFlow,
  recoveryFlow,
  deviceFailuresFlow,
  longNamesFlow,
];
