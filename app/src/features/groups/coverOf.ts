import type { GroupRow } from '@friends/core/groups/rows';
import type { Attachment } from '@friends/core/sync/files';

/** A cover that never arrived counts as none. */
export const coverOf = ({ data: { cover } }: GroupRow): Attachment | undefined =>
  cover && cover.state !== 'failed' ? cover : undefined;
