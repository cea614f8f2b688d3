import { useState } from 'react';
import { useSession } from './contexts';
import { useLive } from './useLive';

interface DraftLine {
  value: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

/** The props of an `AddLine` whose text this device keeps, and a way to show why it was not added. */
export function useDraftLine(key: string): [DraftLine, (error: string) => void] {
  const { local } = useSession();
  const value = useLive(() => local.get(key) ?? '', [key, local]);
  const [error, setError] = useState<string>();

  function onChange(text: string): void {
    setError(undefined);
    void local.set(key, text || undefined);
  }

  return [{ value, error, onChange }, setError];
}
