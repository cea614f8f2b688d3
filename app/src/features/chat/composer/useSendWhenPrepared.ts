import type { NewAttachment } from '@friends/core/sync/files';
import { useEffect, useRef } from 'react';
import type { PickedAttachments } from '../../media/useAttachments';

/** A press on Send while files are being prepared is kept, unless one of them then drops out. */
export function useSendWhenPrepared(
  { picked, isPreparing, send }: PickedAttachments,
  submit: (attachments: NewAttachment[]) => boolean,
): () => void {
  const awaitedCount = useRef<number>(undefined);

  useEffect(() => {
    if (isPreparing) return;
    if (awaitedCount.current === picked.length) send(submit);
    awaitedCount.current = undefined;
  });

  return () => {
    if (isPreparing) awaitedCount.current = picked.length;
    else send(submit);
  };
}
