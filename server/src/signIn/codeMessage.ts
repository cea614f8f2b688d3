import { MINUTE } from '@friends/core/time/durations';
import { CODE_LIFETIME } from './codes';

/** Plain ASCII within 160 characters, so that a text is billed as one segment. */
export function codeMessage(code: string): string {
  return `${code} is your Friend Group Social code. It works for ${CODE_LIFETIME / MINUTE} minutes. Never share it. If you did not ask for it, ignore this message.`;
}
