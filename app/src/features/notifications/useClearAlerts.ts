import { chatTag } from '@friends/core/chat/alerts';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { SECOND } from '@friends/core/time/durations';
import { useEffect } from 'react';
import { useDevice } from '../../session/contexts';

/** Time for an alert that was already on its way when the chat opened. */
const STRAGGLER_MS = 3 * SECOND;

/** Takes a chat's alerts off the lock screen when the chat comes into view. */
export function useClearAlerts(chat: ChatRef, isSeen: boolean): void {
  const { push, ports } = useDevice();
  const tag = chatTag(chat);
  useEffect(() => {
    if (!push || !isSeen) return undefined;
    const clear = (): void => void push.clear(tag);
    clear();
    return ports.clock.after(STRAGGLER_MS, clear);
  }, [isSeen, ports, push, tag]);
}
