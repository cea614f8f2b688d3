import { importsOf } from '@friends/core/splitwise/rows';
import { undoImport } from '@friends/core/splitwise/undo';
import { csvOf, importAsOffered, mustRead } from '../harness/splitwise';
import type { Move, Turn } from './Move';

/** From few enough rows that the files overlap. */
function importSome({ device, groupId, random }: Turn): void {
  const rows = Array.from({ length: 3 }, () => {
    const half = 1 + random.below(2);
    return `2027-01-0${1 + random.below(3)},Tea,General,${2 * half},EUR,${half},-${half}`;
  });
  importAsOffered(device.session, groupId, mustRead(csvOf(['Ana', 'Kim'], rows)));
}

function undoOne({ device, groupId, random }: Turn): void {
  const done = random.pick(importsOf(device.view, groupId));
  if (done) device.session.run(undoImport, { groupId, importId: done.id });
}

export const importMoves: Move[] = [
  [2, importSome],
  [1, undoOne],
];
