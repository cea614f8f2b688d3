import type { Result } from '@friends/core/api/endpoint';
import { useEffect, useState } from 'react';
import { useDevice } from './contexts';

type Ask<Value> = () => Promise<Result<Value>>;

export interface Answer<Value> {
  /** Undefined while waiting. */
  result: Result<Value> | undefined;
  retry: () => void;
}

/** For code that is loaded when first needed, which a browser may fail to fetch. */
export const loading =
  <Module>(load: () => Promise<Module>): Ask<Module> =>
  () =>
    load().then(
      (value) => ({ ok: true, value }),
      () => ({ ok: false, error: 'unavailable' }),
    );

/** For the few reads that need the server. Asks anew when `ask` changes, so memoise it. */
export function useAnswer<Value>(ask: Ask<Value>): Answer<Value> {
  const device = useDevice();
  const [answered, setAnswered] = useState<{ ask: Ask<Value>; result: Result<Value> }>();
  const result = answered?.ask === ask ? answered.result : undefined;

  useEffect(() => {
    if (result?.ok) return undefined;
    if (result) return device.onWake(() => setAnswered(undefined));
    let isWanted = true;
    void ask().then((fresh) => isWanted && setAnswered({ ask, result: fresh }));
    return () => {
      isWanted = false;
    };
  }, [ask, device, result]);

  return { result, retry: () => setAnswered(undefined) };
}
