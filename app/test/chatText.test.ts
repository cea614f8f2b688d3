import { Emoji } from '@friends/core/text';
import { expect, test } from '@jest/globals';
import { emojiIn, findEmoji } from '../src/features/chat/emoji/catalogue';
import { textParts } from '../src/features/chat/messages/textParts';

test('every emoji in the picker can be sent', () => {
  const all = [...Array(10).keys()].flatMap((group) =>
    [0, 1, 2, 3, 4, 5].flatMap((tone) => emojiIn(group, tone)),
  );
  expect(new Set(all).size).toBeGreaterThan(3000);
  expect(all.filter(({ emoji }) => !Emoji.safeParse(emoji).success)).toEqual([]);
  expect(findEmoji(' Thumbs UP', 3)[0].emoji).toBe('👍🏽');
});

test.each([
  ['(see example.com/a_b).', ['https://example.com/a_b']],
  ['HTTP://example.com or bo@example.com', ['HTTP://example.com', 'mailto:bo@example.com']],
  ['javascript:alert(1) file:///etc/hosts ftp://example.com friendgroup://join/x', []],
  ['@Bo, @Bob and @Bo Smith’s', ['@Bo', '@Bo Smith']],
  ['https://example.com/@Bo', ['https://example.com/@Bo']],
])('the links and mentions in %s', (text, marked) => {
  const parts = textParts(text, [{ name: 'Bo' }, { name: 'Bo Smith' }]);
  expect(parts.flatMap((part) => part.href ?? (part.isMention ? part.text : []))).toEqual(marked);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
