import { MAX_REMINDERS } from '@friends/core/events/rows';
import { type EventTime, isAllDay } from '@friends/core/events/time';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useDates } from '../../../session/useDates';
import { Chip } from '../../../ui/Chip';
import { ChipRow } from '../../../ui/ChipRow';
import { useDialog } from '../../../ui/dialogs';
import { Field } from '../../../ui/Field';
import { wordReminder } from '../wording';

const WITHIN_A_DAY = [10, 30, 60, 120];
const DAYS_AHEAD = [1, 2, 7].map((days) => days * 24 * 60);

interface RemindersFieldProps {
  time: EventTime;
  value: number[];
  onChange: (reminders: number[]) => void;
}

export function RemindersField({ time, value, onChange }: RemindersFieldProps): ReactNode {
  const show = useDialog();
  const dates = useDates();
  const actions = [0, ...(isAllDay(time) ? [] : WITHIN_A_DAY), ...DAYS_AHEAD]
    .filter((minutes) => !value.includes(minutes))
    .map((minutes) => ({
      label: wordReminder(minutes, time, dates),
      onPress: () => onChange([...value, minutes].sort((a, b) => b - a)),
    }));
  return (
    <Field label="Reminders">
      <ChipRow>
        {[...new Set(value)].map((minutes) => (
          <Chip
            key={minutes}
            label={wordReminder(minutes, time, dates)}
            about="(remove this reminder)"
            icon={X}
            onPress={() => onChange(value.filter((other) => other !== minutes))}
          />
        ))}
        {value.length < MAX_REMINDERS && actions.length > 0 && (
          <Chip
            label="Add reminder"
            icon={Plus}
            onPress={() => show({ type: 'menu', title: 'Add reminder', actions })}
          />
        )}
      </ChipRow>
    </Field>
  );
}
