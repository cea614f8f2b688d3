import { setName } from '@friends/core/people/commands';
import type { Person } from '@friends/core/people/person';
import { PersonName, profileOf } from '@friends/core/people/rows';
import { useLive } from '../../session/useLive';
import { useSave } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';

export function useMe(): Person {
  return useLive(
    ({ view, personId }) => ({ id: personId, name: profileOf(view, personId)?.data.name ?? '' }),
    [],
  );
}

/** Returns a function that asks for my new name. */
export function useChangeName(): () => void {
  const me = useMe();
  const save = useSave();
  const show = useDialog();
  return () =>
    show({
      type: 'prompt',
      title: 'Change name',
      label: 'Your name',
      initial: me.name,
      input: { autoCapitalize: 'words' },
      schema: PersonName,
      submitLabel: 'Save',
      onSubmit: (name) => save(setName, { name }),
    });
}
