import { groupBy } from '@friends/core/collections';
import type { ServerMessage, SpaceChange } from '@friends/core/sync/wire';
import type { Commit } from './commitBatch';

const PULL = Buffer.from(JSON.stringify({ type: 'pull' } satisfies ServerMessage));

// The pieces of a `Frame` as JSON, so that a change is serialised once for its whole audience.
const START = Buffer.from('{"type":"frame","changes":[');
const COMMA = Buffer.from(',');
const endWith = (outcomes: Commit['outcomes']): Buffer =>
  Buffer.from(`],"outcomes":${JSON.stringify(outcomes.map(({ id, refusal }) => ({ id, refusal })))}}`);
const PLAIN_END = endWith([]);

/** What to send each connected person about a commit. */
export function* framesOf(
  commit: Commit,
  isConnected: (person: string) => boolean,
): Generator<[string, Buffer]> {
  const piecesByPerson = new Map<string, Buffer[]>();
  const rowsBySpace = groupBy(commit.rows, (row) => row.space);
  for (const { space, floor, people } of commit.audiences) {
    const connected = people.filter(isConnected);
    if (connected.length === 0) continue;
    const rows = rowsBySpace.get(space) ?? [];
    const change: SpaceChange = {
      space,
      from: commit.versions.get(space) ?? { seq: 0, commit: null },
      to: { seq: rows.reduce((head, row) => Math.max(head, row.seq), 0), commit: commit.id },
      rows: rows.filter((row) => row.born > floor),
    };
    const bytes = Buffer.from(JSON.stringify(change));
    for (const person of connected) {
      const pieces = piecesByPerson.get(person);
      if (pieces) pieces.push(COMMA, bytes);
      else piecesByPerson.set(person, [START, bytes]);
    }
  }

  const outcomesByPerson = groupBy(commit.outcomes, (outcome) => outcome.person);
  for (const person of outcomesByPerson.keys())
    if (!piecesByPerson.has(person)) piecesByPerson.set(person, [START]);
  for (const person of commit.mustPull) {
    piecesByPerson.delete(person);
    yield [person, PULL];
  }
  for (const [person, pieces] of piecesByPerson) {
    const outcomes = outcomesByPerson.get(person);
    pieces.push(outcomes ? endWith(outcomes) : PLAIN_END);
    yield [person, Buffer.concat(pieces)];
  }
}
