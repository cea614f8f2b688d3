import type { AgendaEntry } from '@friends/core/agenda/entries';
import { type Entry, isOff } from '@friends/core/agenda/entry';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import type { RowProps } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { DateTile, Tile } from '../../ui/Tile';
import { wordWhen } from '../events/wording';
import { emblemOf } from './entryKinds';
import { STATES, wordHours } from './wording';

export interface RowSetting {
  /** The day under whose heading the row stands. Without it the row names its own. */
  day?: string;
  /** For a list across groups. */
  showsGroup?: boolean;
  /** From `clashesAmong`. */
  clashes?: ReadonlyMap<string, Entry>;
}

export interface EntryRowProps<Shown extends AgendaEntry = AgendaEntry> extends RowSetting {
  entry: Shown;
}

/** What the rows of all kinds of entry share. `notes` follow the time. */
export function useEntryRow(
  { entry, day, showsGroup, clashes }: EntryRowProps,
  notes: readonly (string | false | undefined)[],
): RowProps {
  const { key, title, when, group, state, path } = entry;
  const go = useGo();
  const dates = useDates();
  const clash = clashes?.get(key);
  const hours = wordHours(when, dates, day);
  const start = when.isAllDay ? wordWhen(when, dates) : dates.span(when.startsAt);
  const details = [
    state && isOff(entry) && STATES[state],
    day ? hours : start,
    showsGroup && group?.data.name,
    ...notes,
  ];
  return {
    title,
    detail: (
      <>
        {details.filter(Boolean).join(' · ')}
        {clash && (
          <Text variant="detail" weight="semibold" color="bad">{`\nClashes with ${clash.title}`}</Text>
        )}
      </>
    ),
    maxLines: clash ? undefined : 2,
    color: isOff(entry) ? 'muted' : 'text',
    leading: day ? <Tile emblem={emblemOf(entry)} /> : <DateTile {...dates.tile(when.startsAt)} />,
    onPress: () => go.toPath(path),
  };
}
