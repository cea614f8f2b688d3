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
import { showToast } from '../../../ui/toast';
import { usePickerSheet } from '../../../ui/usePickerSheet';
import { DayPicker } from '../../agenda/DayPicker';
import { useRoundRef } from '../useTodos';
import { wordDue } from '../wording';
import { useChangeThisOne } from './useChangeThisOne';

const EVENING = '18:00';

/** The usual days to put something off to, and any other. */
function useLaterDays(onPick: (day: string) => void): (besides?: string) => Action[] {
  const showPicker = usePickerSheet();
  const { today } = useDates();

  function askForDay(): void {
    showPicker({
      title: 'Pick a day',
      onPick,
      render: (pick) => <DayPicker initial={today} earliest={today} onPick={pick} />,
    });
  }

  return (besides) => {
    const [tomorrow, monday] = [addDays(today, 1), addDays(weekOf(today, 1).to, 1)];
    const usual = [...new Set([tomorrow, monday])]
      .filter((day) => day !== besides)
      .map((day) => ({ label: day === tomorrow ? 'Tomorrow' : 'Next Monday', onPress: () => onPick(day) }));
    return [...usual, { label: 'Pick a day…', onPress: askForDay }];
  };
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
        ...laterDays(),
      ],
    });
  };
}

/** Moves the open occurrence to another day, at the same time. */
export function useReschedule(todo: Todo): () => void {
  const { groupId, task, title, due, series } = todo;
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const dates = useDates();
  const { today, zone } = dates;
  const ref = useRoundRef(todo);
  const change = useChangeThisOne(todo);
  const laterDays = useLaterDays(moveTo);
  const repeats = Boolean(series.due?.repeat);

  const removeDate = (): boolean => run(editTask, { ...ref, changes: { due: null } });
  const undo = (): boolean => (due ? change({ due: { ...due, repeat: undefined } }) : removeDate());

  function moveTo(day: string): void {
    const start = due ? addDays(due.start, daysBetween(dueDayOf(due, zone), day)) : day;
    const moved = { start, end: null, zone: due?.zone ?? zone };
    if (change({ due: moved })) showToast(`Moved · ${wordDue(moved, dates)}`, undo);
  }

  return () => {
    const dueDay = due ? dueDayOf(due, zone) : undefined;
    show({
      type: 'menu',
      title: `When is “${title}” due${repeats ? ' this time' : ''}?`,
      actions: [
        dueDay !== today && { label: 'Today', onPress: () => moveTo(today) },
        ...laterDays(dueDay),
        due !== null &&
          !repeats && { label: 'No date', onPress: () => removeDate() && showToast('Date removed', undo) },
        { label: 'Time and more…', onPress: () => go.to('EditTask', { groupId, taskId: task.id }) },
      ],
    });
  };
}
