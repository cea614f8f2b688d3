import type { Hit } from '@friends/core/search/messages';
import type { Attachment } from '@friends/core/sync/files';

export interface SharedFile {
  id: string;
  /** When it was sent. */
  sort: number;
  file: Attachment;
  message: Hit;
  /** Among its message's pictures, or its other files. */
  place: number;
}

/** In the messages' order. A forwarded file is there once, and with `preferred` if that holds it. */
export function sharedFiles(messages: readonly Hit[], preferred?: Hit): SharedFile[] {
  const listed = new Set(preferred?.attachments?.map(({ id }) => id));
  return messages.flatMap((message) =>
    (message.attachments ?? []).flatMap((file, place) => {
      if (message !== preferred && listed.has(file.id)) return [];
      listed.add(file.id);
      return { id: file.id, sort: message.at, file, message, place };
    }),
  );
}
