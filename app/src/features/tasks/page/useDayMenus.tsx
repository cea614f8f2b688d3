import { weekOf } from '@friends/core/agenda/periods';
import { editTask } from '@friends/core/tasks/commands';
import { snoozeTask } from '@friends/core/tasks/occurrenceCommands';
import type { Todo } from '@friends/core/tasks/todo';
import { dueDayOf } from '@friends/core/tasks/views';
import { addDays, daysBetween } from '@friends/core/time/days';
import { HOUR, MINUTE } from '@friends/core/time/durations';
import { MORNING, toInstant } from '@friends/core/time/localTime';
import { useGo } from '../../../navigation/useGo';
import { useDates } from '../../../session/useDates';
import { useRun } from '../../../session/useRun';
import type { Action } from '../../../ui/Button';
import { useDialog } from '../../../ui/dialogs';
import { usePickerSheet } from '../../../ui/usePickerSheet';
import { DayPicker } from '../../agenda/DayPicker';
import { useRoundRef } from '../useTodos';
import { useChangeThisOne } from './useChangeThisOne';

const EVENING = '18:00';

/** The usual days to put something off to, and any other. */
function useLaterDays(onPick: (day: string) => void): Action[] {
  const showPicker = usePickerSheet();
  const { today } = useDates();

  function askForDay(): void {
    showPicker({
      title: 'Pick a day',
      onPick,
      render: (pick) => <DayPicker initial={today} earliest={today} onPick={pick} />,
    });
  }

  return [
    { label: 'Tomorrow', onPress: () => onPick(addDays(today, 1)) },
    { label: 'Next Monday', onPress: () => onPick(addDays(weekOf(today, 1).to, 1)) },
    { label: 'Pick a day…', onPress: askForDay },
  ];
}

export function useSnooze(todo: Todo): () => void {
  const run = useRun();
  const show = useDialog();
  const { now, today, zone } = useDates();
  const ref = useRoundRef(todo);
  const snooze = (until: number): boolean => run(snoozeTask, { ...ref, until });
  const laterDays = useLaterDays((day) => snooze(toInstant(`${day}T${MORNING}`, zone)));
  return () => {
    const [inAnHour, evening] = [now - (now % MINUTE) + HOUR, toInstant(`${today}T${EVENING}`, zone)];
    show({
      type: 'menu',
      title: 'Snooze until',
      actions: [
        { label: 'An hour from now', onPress: () => snooze(inAnHour) },
        evening > inAnHour && { label: 'This evening', onPress: () => snooze(evening) },
        ...laterDays,
      ],
    });
  };
}

/** Moves the open occurrence to another day, at the same time. */
export function useReschedule(todo: Todo): () => void {
  const { groupId, task, due, series } = todo;
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const { today, zone } = useDates();
  const ref = useRoundRef(todo);
  const change = useChangeThisOne(todo);
  const repeats = Boolean(series.due?.repeat);

  function moveTo(day: string): void {
    const start = due ? addDays(due.start, daysBetween(dueDayOf(due, zone), day)) : day;
    change({ due: { start, end: null, zone: due?.zone ?? zone } });
  }

  const actions = [
    { label: 'Today', onPress: () => moveTo(today) },
    ...useLaterDays(moveTo),
    due !== null &&
      !repeats && { label: 'No date', onPress: () => run(editTask, { ...ref, changes: { due: null } }) },
    { label: 'Time and more…', onPress: () => go.to('EditTask', { groupId, taskId: task.id }) },
  ];
  return () => show({ type: 'menu', title: repeats ? 'Move this one to' : 'When is it due?', actions });
}
