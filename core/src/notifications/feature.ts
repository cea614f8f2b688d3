import type { Feature } from '../sync/model';
import { editAlertSettings, setGroupAlerts, switchAlertKind } from './commands';
import { AlertSettings, GroupAlerts } from './rows';

export const notifications: Feature = {
  kinds: [AlertSettings, GroupAlerts],
  commands: [editAlertSettings, switchAlertKind, setGroupAlerts],
};
