import type { ChatRef } from '@friends/core/chat/readMarkers';
import { useSend } from '../useSend';

const BURST_SIZE = 24;

/** The function first closes the sheet that the emoji was picked in, which would hide the burst. */
export function useSendBurst(chat: ChatRef): (emoji: string, closeSheet: () => void) => void {
  const send = useSend(chat);
  return (emoji, closeSheet) => {
    closeSheet();
    send({ text: emoji, burst: BURST_SIZE });
  };
}
