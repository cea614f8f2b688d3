import { eachDay } from '@friends/core/agenda/periods';
import type { Sitting } from '@friends/core/menu/rows';
import { menuOn, weekFrom } from '@friends/core/menu/views';
import { addDays, daysBetween } from '@friends/core/time/days';
import { type ReactNode, useState } from 'react';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { usePickerSheet } from '../../ui/usePickerSheet';
import { DayPicker } from '../agenda/DayPicker';
import { MealtimeSwitch } from './MealtimeSwitch';

type OnPick = (sitting: Sitting) => void;

/** Asks for a day and a mealtime. `current` is where a meal is now. */
export function usePickSitting(groupId: string): (title: string, onPick: OnPick, current?: Sitting) => void {
  const showPicker = usePickerSheet();
  return (title, onPick, current) =>
    showPicker({
      title,
      onPick,
      render: (pick) => <SittingPicker groupId={groupId} current={current} onPick={pick} />,
    });
}

interface SittingPickerProps {
  groupId: string;
  current: Sitting | undefined;
  onPick: OnPick;
}

function SittingPicker({ groupId, current, onPick }: SittingPickerProps): ReactNode {
  const dates = useDates();
  const [mealtime, setMealtime] = useState(current?.mealtime ?? 'dinner');
  const [showsMonth, setShowsMonth] = useState(false);
  const weeksAhead = Math.max(0, Math.floor(daysBetween(dates.today, current?.date ?? dates.today) / 7));
  const from = addDays(dates.today, 7 * weeksAhead);
  const week = useLive(({ view }) => menuOn(view, groupId, weekFrom(from)), [from, groupId]);
  const dishesOn = (date: string): string[] =>
    week.flatMap(({ meal, dish }) =>
      meal.data.date === date && meal.data.mealtime === mealtime ? dish.data.name : [],
    );
  return (
    <>
      <MealtimeSwitch value={mealtime} onChange={setMealtime} />
      {showsMonth ? (
        <DayPicker initial={from} onPick={(date) => onPick({ date, mealtime })} />
      ) : (
        <>
          <Card>
            {eachDay(weekFrom(from)).map((date) => (
              <Row
                key={date}
                title={dates.date(date)}
                detail={dishesOn(date).join(', ')}
                maxLines={1}
                isCurrent={date === current?.date && mealtime === current.mealtime}
                onPress={() => onPick({ date, mealtime })}
              />
            ))}
          </Card>
          <Button variant="plain" label="Another day" onPress={() => setShowsMonth(true)} />
        </>
      )}
    </>
  );
}
