import { setAvatar, setName } from '@friends/core/people/commands';
import type { Person } from '@friends/core/people/person';
import { PersonName, profileOf } from '@friends/core/people/rows';
import { useLive } from '../../session/useLive';
import { useRun, useSave } from '../../session/useRun';
import { useDialog } from '../../ui/dialogs';
import { useChangePicture } from '../media/useChangePicture';

export function useMe(): Person {
  return useLive(({ view, personId }) => {
    const { name = '', avatar } = profileOf(view, personId)?.data ?? {};
    return { id: personId, name, avatar };
  }, []);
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

/** Returns a function that offers to change or remove my photo. */
export function useChangeAvatar(): () => void {
  const me = useMe();
  const run = useRun();
  return useChangePicture({
    title: 'Your photo',
    purpose: 'avatar',
    isFilled: Boolean(me.avatar),
    set: (avatar) => run(setAvatar, { avatar }),
  });
}
