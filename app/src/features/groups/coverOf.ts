import type { GroupRow } from '@friends/core/groups/rows';
import type { Attachment } from '@friends/core/sync/files';
import { isShowable } from '../media/useFile';

/** A cover that never arrived, or is no picture, counts as none. */
export const coverOf = ({ data: { cover } }: GroupRow): Attachment | undefined =>
  cover && isShowable(cover) ? cover : undefined;
