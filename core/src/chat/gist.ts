import { DELETED_NAME } from '../groups/memberCommands';
import type { Attachment } from '../sync/files';
import type { MessageRow } from './rows';

export const DELETED_TEXT = 'Message deleted';

const ATTACHMENTS: Record<Attachment['type'], [sign: string, one: string, many: string]> = {
  photo: ['📷', 'Photo', 'photos'],
  video: ['🎬', 'Video', 'videos'],
  audio: ['🎵', 'Audio', 'audio files'],
  voice: ['🎤', 'Voice note', 'voice notes'],
  file: ['📎', 'File', 'files'],
};

const CARDS = new Map([
  ['task', '✅ Task'],
  ['event', '📅 Event'],
  ['datePoll', '📅 Date poll'],
  ['draw', '🎁 Gift draw'],
  ['list', '🛒 List'],
  ['dish', '🍽️ Dish'],
]);

const SHORT_NAME_LENGTH = 12;

/** Leaves room for what the person said: a long name's first word, cut if that is long too. */
export function shortName(name: string): string {
  if (name === DELETED_NAME || Array.from(name).length <= SHORT_NAME_LENGTH) return name;
  // "Dr" or "El" alone names nobody.
  const first = Array.from(/^.{3,}?(?=[\s-])/u.exec(name)?.[0] ?? name);
  return first.length <= SHORT_NAME_LENGTH
    ? first.join('')
    : `${first.slice(0, SHORT_NAME_LENGTH - 1).join('')}…`;
}

/** A message in one line, for a chat list, a quote, a pin or an alert. Not for a notice. */
export function gistOf({ text, deleted, attachments = [], poll, card }: MessageRow['data']): string {
  if (deleted) return DELETED_TEXT;
  if (poll) return `📊 ${text}`;
  const [first] = attachments;
  if (!first) return text || (card ? (CARDS.get(card.kind) ?? 'Shared a card') : '');
  const [sign, one, many] =
    ATTACHMENTS[attachments.every(({ type }) => type === first.type) ? first.type : 'file'];
  const single = first.type === 'file' && first.name ? first.name : one;
  return `${sign} ${text || (attachments.length > 1 ? `${attachments.length} ${many}` : single)}`;
}
