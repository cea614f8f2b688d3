import { type ChildPreview, previewChildEndpoint } from '@friends/core/children/links';
import { useCallback } from 'react';
import { useClient } from '../../session/contexts';
import { type Answer, useAnswer } from '../../session/useAnswer';

export function useChildPreview(token: string): Answer<ChildPreview> {
  const { call } = useClient();
  return useAnswer(useCallback(() => call(previewChildEndpoint, { token }), [call, token]));
}
