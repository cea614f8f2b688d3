import { useCallback } from 'react';
import { useGo } from '../../navigation/useGo';

export type OpenPerson = (personId: string) => void;

/** Not within a sheet, which lies outside navigation: pass it in. */
export function useOpenPerson(): OpenPerson {
  const go = useGo();
  return useCallback((personId) => go.to('Person', { personId }), [go]);
}

/** For a sheet, which must make way first. */
export const afterClosing =
  (close: () => void, open: OpenPerson): OpenPerson =>
  (personId) => {
    close();
    open(personId);
  };
