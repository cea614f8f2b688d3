import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';

interface TaskLine {
  line: string;
  /** The texts of the phrases that are to stay plain words. */
  rejected: string[];
}

/** A half-typed task, which the device keeps for each home until it is added. Setting nothing clears it. */
export function useTaskLine(home: string): [TaskLine, (draft?: TaskLine) => void] {
  const { local } = useSession();
  const key = `taskLine/${home}`;
  const stored = useLive(() => local.get(key), [key, local]);
  return [
    stored ? JSON.parse(stored) : { line: '', rejected: [] },
    (draft) => void local.set(key, draft?.line ? JSON.stringify(draft) : undefined),
  ];
}
