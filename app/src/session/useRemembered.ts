import { useSession } from './contexts';
import { useLive } from './useLive';

/** A choice that this device remembers, such as a layout. Undefined unless it is one of the options. */
export function useRemembered<Value extends string>(
  key: string,
  options: readonly { value: Value }[],
): [Value | undefined, (chosen: Value) => void] {
  const { local } = useSession();
  const stored = useLive(() => local.get(key), [key, local]);
  return [options.find(({ value }) => value === stored)?.value, (chosen) => void local.set(key, chosen)];
}
