import { eventReminder } from '../events/reminder';
import { birthdayReminder } from '../people/birthdayReminder';
import { anyone, defineCommand } from '../sync/command';
import { homeOf } from '../sync/space';
import { Alarm, alarmAddress, type Reminder, Ringing, setAlarm } from './alarms';

const REMINDERS: readonly Reminder[] = [eventReminder, birthdayReminder];

/** Safe to repeat: ringing moves the alarm on in the same commit. */
export const ringAlarm = defineCommand({
  name: 'ringAlarm',
  input: Ringing,
  serverOnly: true,
  homes: ({ space }) => [homeOf(space)],
  allow: anyone,
  run({ type, at, ...subject }, tx) {
    const reminder = REMINDERS.find((each) => each.type === type);
    const alarm = reminder && tx.get(Alarm, ...alarmAddress(reminder, subject));
    if (!reminder || alarm?.data.at !== at) return 'not_found';
    const due = reminder.next(tx, subject, at - 1);
    const following = reminder.next(tx, subject, at);
    // After an outage, several may be due for the same thing. The last speaks for them all.
    const isOvertaken = following !== undefined && following.at <= tx.now && following.part === due?.part;
    if (due?.at === at && tx.now < due.lapsesAt && !isOvertaken) reminder.ring(tx, subject, due);
    tx.remove(Alarm, alarm);
    setAlarm(tx, reminder, subject, at);
  },
});
