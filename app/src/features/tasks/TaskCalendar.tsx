import { monthOf } from '@friends/core/agenda/periods';
import { tasksOn } from '@friends/core/agenda/taskSource';
import { type ReactNode, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { MonthView } from '../agenda/MonthView';
import { PeriodBar } from '../agenda/PeriodBar';
import { useFirstWeekday, useOutlook } from '../agenda/useAgenda';
import type { TaskScope } from './useTodos';

export function TaskCalendar({ groupId }: TaskScope): ReactNode {
  const go = useGo();
  const outlook = useOutlook(groupId);
  const { me, today } = outlook;
  const [day = today, pick] = useState<string>();
  const { from, to } = monthOf(day, useFirstWeekday());
  const home = groupId ?? me;
  const entries = useLive(
    () =>
      tasksOn({ ...outlook, withOwn: home === me }, { from, to }).sort(
        (a, b) => a.when.startsAt - b.when.startsAt,
      ),
    [from, home, outlook, to],
  );
  const period = { day, days: { from, to }, onPick: pick };
  return (
    <>
      <PeriodBar period="month" {...period} />
      <MonthView
        {...period}
        entries={entries}
        showsGroup={!groupId}
        onOpenDay={pick}
        onAdd={(start) => go.to('NewTask', { groupId: home, start })}
      />
    </>
  );
}
