import type { RowRef, StoredRow } from '@friends/core/sync/row';
import type { SpaceId } from '@friends/core/sync/space';

// Start-up reads every unpaged row, and a store takes far longer over many small values than a few large ones.

/** For each kind in each space. Stored keys depend on it. */
const BUNDLES = 16;

export interface BundleRef {
  space: SpaceId;
  kind: string;
  number: number;
}

/** Unpaged rows that are stored as one value. They stay text until one of them is needed. */
export interface Bundle extends BundleRef {
  unpack(): StoredRow[];
}

type PackedRow = [id: string, parent: string, sort: number, seq: number, born: number, data: object | null];

export function bundleNumberOf(id: string): number {
  let sum = 0;
  for (let index = 0; index < id.length; index++) sum += id.charCodeAt(index);
  return sum % BUNDLES;
}

export const bundleOf = ({ space, kind, id }: RowRef): BundleRef => ({
  space,
  kind,
  number: bundleNumberOf(id),
});

/** A line that names the bundle, and a line of rows. */
export function writeBundle(ref: BundleRef, rows: readonly StoredRow[]): string {
  const packed = rows.map(({ id, parent, sort, seq, born, data }): PackedRow => [
    id,
    parent,
    sort,
    seq,
    born,
    data,
  ]);
  return `${JSON.stringify(ref)}\n${JSON.stringify(packed)}`;
}

/** Undefined for a row by itself, as an older app stored each. */
export function readBundle(text: string): Bundle | undefined {
  const lineEnd = text.indexOf('\n');
  if (lineEnd < 0) return undefined;
  const { space, kind, number }: BundleRef = JSON.parse(text.slice(0, lineEnd));
  function unpack(): StoredRow[] {
    const packed: PackedRow[] = JSON.parse(text.slice(lineEnd));
    return packed.map(([id, parent, sort, seq, born, data]) => ({
      space,
      kind,
      id,
      parent,
      sort,
      seq,
      born,
      data,
    }));
  }
  return { space, kind, number, unpack };
}
