import type { Command } from '@friends/core/sync/command';
import { useRun } from '../session/useRun';
import { showToast } from '../ui/toast';
import { useGo } from './useGo';

/** Returns a function that deletes what the screen is about, goes back, and offers Undo. */
export function useDeleteAndLeave<Input, Given>(
  remove: Command<Input, Given>,
  restore: Command<Input, Given>,
  ref: NoInfer<Given>,
  message: string,
): () => void {
  const go = useGo();
  const run = useRun();
  return () => {
    if (!run(remove, ref)) return;
    go.back();
    showToast(message, () => run(restore, ref));
  };
}
