import type { FileId } from '@friends/core/sync/files';
import type { Clock } from '@friends/core/time/clock';
import type { Outbox } from '../Outbox';
import type { FilePort } from '../ports';
import type { Call, Session } from '../types';
import type { UploadRecords } from './UploadRecords';

/** What the parts of the upload queue share. */
export interface UploadParts {
  records: UploadRecords;
  files: FilePort;
  outbox: Outbox;
  connection: Session['connection'];
  clock: Clock;
  call: Call;
  headers: Record<string, string>;
  newFileId(): FileId;
}
