import type { Feature } from '../sync/model';
import { Alarm } from './alarms';
import { ringAlarm } from './ringAlarm';

export const reminders: Feature = { kinds: [Alarm], commands: [ringAlarm] };
