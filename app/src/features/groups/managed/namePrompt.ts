import { TheirName } from '@friends/core/groups/placeholders';

export const NAME_PROMPT = {
  type: 'prompt',
  label: 'Their name',
  input: { autoCapitalize: 'words', autoComplete: 'off' },
  schema: TheirName,
} as const;
