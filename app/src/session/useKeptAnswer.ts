import type { ApiError, Endpoint } from '@friends/core/api/endpoint';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { z } from 'zod';
import { useClient, useSession } from './contexts';
import { useAnswer } from './useAnswer';
import { useLive } from './useLive';

export interface KeptAnswer<Value> {
  /** The last answer that this device got. */
  value: Value | undefined;
  error: ApiError | undefined;
  askAgain: () => void;
  keep: (value: Value) => void;
}

/** Shows at once, offline too, and asks the server again whenever the screen comes to the front. */
export function useKeptAnswer<Value>(
  endpoint: Endpoint<unknown, Record<string, never>, Value>,
  schema: z.ZodType<Value>,
): KeptAnswer<Value> {
  const { call } = useClient();
  const { local } = useSession();
  const navigation = useNavigation();
  const keep = useCallback(
    (value: Value) => void local.set(endpoint.path, JSON.stringify(value)),
    [endpoint, local],
  );
  const { result, retry } = useAnswer(
    useCallback(async () => {
      const fresh = await call(endpoint, {});
      if (fresh.ok) keep(fresh.value);
      return fresh;
    }, [call, endpoint, keep]),
  );
  useEffect(() => navigation.addListener('focus', retry), [navigation, retry]);

  const value = useLive(
    () => schema.safeParse(JSON.parse(local.get(endpoint.path) ?? 'null')).data,
    [endpoint, local, schema],
  );
  return { value, error: result?.ok === false ? result.error : undefined, askAgain: retry, keep };
}
