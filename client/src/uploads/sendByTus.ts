import type { ApiError } from '@friends/core/api/endpoint';
import { UPLOADS_PATH } from '@friends/core/files/uploads';
import type { DetailedError, HttpStack, Upload } from 'tus-js-client';
import type { Transfer } from '../ports';

/** No more than reverse proxies let through by default. */
export const PIECE_BYTES = 1024 * 1024;

/** A copy that is read a piece at a time. */
export interface Pieces {
  size: number;
  /** Whatever the platform's HTTP sends as a body. */
  slice(start: number, end: number): unknown;
}

/** The `send` of every `FilePort`. It makes one attempt: the queue decides on the next. */
export function sendByTus(
  serverUrl: string,
  { id, headers, isFirst, onProgress, onEnd }: Transfer,
  open: () => Promise<Pieces | undefined>,
  httpStack?: HttpStack,
): () => void {
  let upload: Upload | undefined;
  let isStopped = false;
  const end = (error?: ApiError): void => {
    if (!isStopped) onEnd(error);
  };

  async function start(): Promise<void> {
    const [tus, pieces] = await Promise.all([import('tus-js-client'), open()]);
    if (!pieces) return end('file_unreadable');
    upload = new tus.Upload(pieces as never, {
      endpoint: serverUrl + UPLOADS_PATH,
      uploadUrl: isFirst ? null : `${serverUrl}${UPLOADS_PATH}/${id}`,
      metadata: { id },
      headers,
      chunkSize: PIECE_BYTES,
      retryDelays: null,
      fingerprint: async () => id,
      storeFingerprintForResuming: false,
      // With this reader, tus never looks at the file that it is given. `done` is for unknown sizes.
      fileReader: {
        openFile: async () => ({
          size: pieces.size,
          slice: async (from, to) => ({ value: pieces.slice(from, to), done: false }),
          close: () => {},
        }),
      },
      ...(httpStack && { httpStack }),
      // tus overlooks an abort that comes before its first request.
      onBeforeRequest() {
        if (isStopped) throw new Error('Stopped');
      },
      onProgress(sent) {
        if (!isStopped) onProgress(sent);
      },
      onSuccess: () => end(),
      onError: (error) => end(refusalIn(error) ?? 'unavailable'),
    });
    upload.start();
  }

  start().catch(() => end('unavailable'));
  return () => {
    isStopped = true;
    void upload?.abort();
  };
}

function refusalIn(error: Error | DetailedError): ApiError | undefined {
  try {
    return 'originalResponse' in error
      ? JSON.parse(error.originalResponse?.getBody() ?? '').error
      : undefined;
  } catch {
    return undefined;
  }
}
