import { NO_ONE, ringAlarmJob } from '@friends/core/reminders/alarms';
import { ringAlarm } from '@friends/core/reminders/ringAlarm';
import type { TaskList } from 'graphile-worker';
import { handle } from '../jobs/handle';
import type { Services } from '../Services';

export function reminderJobs({ committer }: Services): TaskList {
  return handle(ringAlarmJob, async (ringing) => {
    await committer.run(NO_ONE, ringAlarm, ringing);
  });
}
