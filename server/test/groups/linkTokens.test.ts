import { inviteLink, tokenInText } from '@friends/core/groups/inviteLinks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkToken, readLinkToken } from '../../src/groups/linkTokens';

test('a link ends in a letter or digit, so that no messenger cuts it short, and reads back', () => {
  const key = Buffer.alloc(32, 1);
  fc.assert(
    fc.property(fc.uuid(), fc.uuid(), (home, id) => {
      const link = inviteLink('https://friends.example', linkToken(key, { home, id }));
      expect(link).toMatch(/[a-z\d]$/i);
      expect(readLinkToken(key, tokenInText(`Join us: ${link}!`))).toEqual({ home, id });
    }),
    { seed: 1, numRuns: 500 },
  );
});
