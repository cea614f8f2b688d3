import { destinations } from '@friends/core/notes/destinations';
import { isLeft, keyOf, linesAsOne, type NoteLine } from '@friends/core/notes/lines';
import type { Desk, Plan } from '@friends/core/notes/plans';
import { propose } from '@friends/core/notes/propose';
import { useMemo, useState } from 'react';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { writesMonthFirst } from '../../../wording/dates';

const NO_LINES: readonly NoteLine[] = [];

/** Lines that become one thing. Without a plan they stay in the note. */
export interface Part {
  lines: readonly NoteLine[];
  plan: Plan | null;
}

export interface Choices {
  desk: Desk;
  /** All that is left of the note, for sorting it as one. */
  whole: readonly NoteLine[];
  parts: Part[];
  choose: (part: Part) => void;
  /** Forgets every other choice. */
  chooseOnly: (parts: Part[]) => void;
}

// A choice lapses when its lines change, or it would sort words that it never read.
export const partKey = (lines: readonly NoteLine[]): string => lines.map(keyOf).join('\n');

/** What each line that is left is to become: as proposed, unless I chose otherwise. */
export function useChoices(home: string, lines = NO_LINES): Choices {
  const dates = useDates();
  const [zone, isMonthFirst] = [dates.zone, writesMonthFirst(dates)];
  const [chosen, setChosen] = useState<Part[]>([]);
  const desk = useLive(
    ({ view, personId, toolsOff }) => ({
      ...destinations(view, home, personId, toolsOff.value),
      zone,
      isMonthFirst,
    }),
    [home, isMonthFirst, zone],
  );
  const proposed = useMemo(() => propose(desk, lines.filter(isLeft)), [desk, lines]);

  const byKey = new Map(chosen.map((part) => [partKey(part.lines), part]));
  const whole = linesAsOne(lines);
  const asOne = byKey.get(partKey(whole));
  const byLine = lines
    .filter(isLeft)
    .map((line, index) => byKey.get(partKey([line])) ?? { lines: [line], plan: proposed[index] ?? null });
  return {
    desk,
    whole,
    parts: asOne?.plan ? [asOne] : byLine,
    choose: (part) => setChosen((earlier) => [...earlier, part]),
    chooseOnly: setChosen,
  };
}
