import type { GroupRow } from '../groups/rows';
import { personIn, shownTools } from '../groups/views';
import { PersonId } from '../ids';
import type { Person } from '../people/person';
import type { Reader } from '../sync/source';
import { mainSpace } from '../sync/space';
import { HOUR } from '../time/durations';
import { Activity, type ActivityRow } from './rows';
import type { Story } from './story';
import { storyOf } from './views';

const RUN_MS = 6 * HOUR;

/** One line of the activity list: a row, or a run of rows that read as one. */
export interface FeedLine extends Story {
  id: string;
  group: GroupRow;
  /** Who did it; for a join, who joined. */
  person: Person;
  at: number;
}

interface Run {
  newest: ActivityRow;
  earlier: ActivityRow[];
}

/** One person doing the same to the same thing, or people joining. */
function isSameDeed({ data: newest }: ActivityRow, { data }: ActivityRow): boolean {
  return data.type === 'joined' || (data.actorId === newest.actorId && data.subjectId === newest.subjectId);
}

interface Selection {
  limit?: number;
  keeps?: (line: FeedLine) => unknown;
}

/** What the device has loaded, newest first, without what is gone or belongs to a tool that is off. */
export function feedOf(
  reader: Reader,
  group: GroupRow,
  me: PersonId,
  toolsOff: readonly string[],
  { limit = Infinity, keeps = () => true }: Selection = {},
): FeedLine[] {
  const tools = shownTools(group, toolsOff);
  const lines: FeedLine[] = [];
  for (const { newest, earlier } of runsIn(reader, group)) {
    const story = storyOf(reader, newest, me, earlier);
    if (!story || (story.tool && !tools.includes(story.tool))) continue;
    const { type, subjectId, actorId, at } = newest.data;
    const person = personIn(reader, group.id, type === 'joined' ? PersonId.parse(subjectId) : actorId);
    const line = { ...story, id: newest.id, group, person, at };
    if (keeps(line) && lines.push(line) === limit) break;
  }
  return lines;
}

function runsIn(reader: Reader, group: GroupRow): Run[] {
  const runs: Run[] = [];
  for (const row of reader.list(Activity, mainSpace(group.id), '').reverse()) {
    const run = runFor(runs, row);
    if (run) run.earlier.push(row);
    else runs.push({ newest: row, earlier: [] });
  }
  return runs;
}

/** Looks past other runs of the same type, as when two people add their photos at the same time. */
function runFor(runs: readonly Run[], row: ActivityRow): Run | undefined {
  const isApart = ({ newest: { data } }: Run): boolean =>
    data.type !== row.data.type || data.at - row.data.at > RUN_MS;
  const run = runs.findLast((each) => isApart(each) || isSameDeed(each.newest, row));
  return run && !isApart(run) ? run : undefined;
}
