import type { Command } from '@friends/core/sync/command';
import { showToast } from '../ui/toast';
import { wordError } from '../wording/errors';
import { useDevice, useSession } from './contexts';

type Runner<Outcome> = <Input, Given>(command: Command<Input, Given>, input: NoInfer<Given>) => Outcome;

/** How a form writes. Returns a refusal's words, to show beside what was typed. */
export function useSave(): Runner<string | undefined> {
  const session = useSession();
  const device = useDevice();
  return (command, input) => {
    const refusal = session.run(command, input);
    if (!refusal) device.tapFeedback?.();
    return refusal && wordError(refusal);
  };
}

/** How a tap writes. Returns whether it was done, and shows a toast if not. */
export function useRun(): Runner<boolean> {
  const save = useSave();
  return (command, input) => {
    const failure = save(command, input);
    if (failure) showToast(failure);
    return !failure;
  };
}
