import { reviewUploadsEndpoint } from '@friends/core/files/uploads';
import { type FileId, uploaderOf } from '@friends/core/sync/files';
import { ApiFailure } from '../http/ApiFailure';
import { serve } from '../http/serve';
import type { Services } from '../Services';
import { prepared } from '../sync/sql';
import { giveUp, isGone } from './fileEnds';
import type { FileState } from './tables';

const selectStanding = prepared<{ id: FileId; state: FileState; isNamed: boolean }>(
  'selectFileStanding',
  `select id, state, exists (select from file_refs where file = files.id) as "isNamed"
   from files where id = any($1)`,
);

export function serveReview({ http, devices, engine }: Services, onEnded: () => void): void {
  serve(http, reviewUploadsEndpoint, async ({ abandoned, asked }, request) => {
    const { personId } = await devices.authenticate(request);
    if ([...abandoned, ...asked].some((id) => uploaderOf(id) !== personId)) throw new ApiFailure('not_found');
    if (abandoned.length > 0) await giveUp(engine, abandoned).then(onEnded);
    const files = await selectStanding(engine.pool, asked);
    return {
      awaited: files.filter((file) => file.isNamed && !isGone(file)).map(({ id }) => id),
      removed: files.filter(isGone).map(({ id }) => id),
    };
  });
}
