import { mentionSpans } from '@friends/core/chat/mentions';
import type { Mention } from '@friends/core/chat/rows';
import { find } from 'linkifyjs';

const SAFE_SCHEME = /^(https?:\/\/|mailto:)/i;

interface TextPart {
  text: string;
  href?: string;
  isMention?: boolean;
}

/** A message's text cut at its links and mentions. Joined, the parts are the text again. */
export function textParts(text: string, mentions: readonly Mention[] = []): TextPart[] {
  // The finder's first use builds large tables, which most messages have no need of.
  const links = /[.:]\S/.test(text) ? find(text, { defaultProtocol: 'https' }) : [];
  const marks = [
    ...mentionSpans(text, mentions).map(({ start, end }) => ({ start, end, isMention: true })),
    ...links
      .filter(({ href }) => SAFE_SCHEME.test(href))
      .map(({ start, end, href }) => ({ start, end, href })),
  ].sort((a, b) => a.start - b.start);

  const parts: TextPart[] = [];
  let done = 0;
  for (const { start, end, ...mark } of marks) {
    if (start < done) continue;
    parts.push({ text: text.slice(done, start) }, { text: text.slice(start, end), ...mark });
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}
