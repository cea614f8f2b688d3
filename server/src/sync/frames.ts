import { getOrCreate, groupBy } from '@friends/core/collections';
import type { Outcome, ServerMessage, SpaceChange } from '@friends/core/sync/wire';
import type { Commit } from './commitBatch';

const PULL = JSON.stringify({ type: 'pull' } satisfies ServerMessage);

/** What to send each connected person about a commit. A change is serialised once per audience. */
export function framesOf(commit: Commit, isConnected: (person: string) => boolean): Map<string, string> {
  const parts = new Map<string, { changes: string[]; outcomes: Outcome[] }>();
  const partsOf = (person: string): { changes: string[]; outcomes: Outcome[] } =>
    getOrCreate(parts, person, () => ({ changes: [], outcomes: [] }));

  const rowsBySpace = groupBy(commit.rows, (row) => row.space);
  for (const { space, floor, people } of commit.audiences) {
    const connected = people.filter(isConnected);
    if (connected.length === 0) continue;
    const rows = rowsBySpace.get(space) ?? [];
    const change = JSON.stringify({
      space,
      floor,
      from: commit.versions.get(space) ?? { seq: 0, commit: null },
      to: { seq: rows.reduce((head, row) => Math.max(head, row.seq), 0), commit: commit.id },
      rows: rows.filter((row) => row.born > floor),
    } satisfies SpaceChange);
    for (const person of connected) partsOf(person).changes.push(change);
  }
  for (const { person, id, refusal } of commit.outcomes) partsOf(person).outcomes.push({ id, refusal });

  const frames = new Map<string, string>();
  for (const [person, { changes, outcomes }] of parts)
    frames.set(
      person,
      `{"type":"frame","changes":[${changes.join(',')}],"outcomes":${JSON.stringify(outcomes)}}`,
    );
  for (const person of commit.mustPull) frames.set(person, PULL);
  return frames;
}
