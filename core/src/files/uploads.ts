import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { FileId } from '../sync/files';

/** Speaks tus. An upload is created with its file's id as the metadata `id`, and then lies under that id. */
export const UPLOADS_PATH = '/api/uploads';

export const MAX_FILES_REVIEWED = 1000;

const OwnFiles = z.array(FileId).max(MAX_FILES_REVIEWED);

/** A device says which files it will never send, and asks what has become of others. */
export const reviewUploadsEndpoint = defineEndpoint(
  '/api/files/review',
  z.object({ abandoned: OwnFiles, asked: OwnFiles }),
).answers<{ awaited: FileId[]; removed: FileId[] }>();
