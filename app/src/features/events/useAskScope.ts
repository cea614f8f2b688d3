import type { Scope } from '@friends/core/events/rows';
import { Series } from '@friends/core/events/Series';
import type { Plan } from '@friends/core/events/views';
import { useSession } from '../../session/contexts';
import { useDialog } from '../../ui/dialogs';

type AskScope = (title: string, then: (scope: Scope) => void, allowsOne?: boolean) => void;

/** Asks which occurrences a change is for, unless the event has only one. */
export function useAskScope({ event, occurrence }: Plan): AskScope {
  const { view } = useSession();
  const show = useDialog();
  return (title, then, allowsOne = true) => {
    const series = new Series(view, event);
    if (!series.repeats()) return then('all');
    const hasEarlier = series.beside(occurrence.key, -1) !== undefined;
    show({
      type: 'menu',
      title,
      actions: [
        allowsOne && { label: 'Only this one', onPress: () => then('one') },
        hasEarlier && { label: 'This and following', onPress: () => then('following') },
        { label: 'All of them', onPress: () => then('all') },
      ],
    });
  };
}
