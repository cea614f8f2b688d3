import { mayActFor } from '@friends/core/groups/access';
import { everyoneIn } from '@friends/core/groups/rows';
import { claimItem, mayRelease, releaseItem } from '@friends/core/lists/claims';
import type { ListItemRow } from '@friends/core/lists/rows';
import type { Person } from '@friends/core/people/person';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { radius, size } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { itemRefOf } from './useList';
import { itemTitle } from './wording';

/** Who brings an item to its event, or a way to say "I will". */
export function Claim({ item, bringer }: { item: ListItemRow; bringer: Person | undefined }): ReactNode {
  const { view, personId: me } = useSession();
  const run = useRun();
  const show = useDialog();
  const mayChange = useLive(() => mayRelease(view, item, me), [item, me, view]);
  const ref = itemRefOf(item);

  function askWho(): void {
    const others = everyoneIn(view, ref.groupId)
      .filter(({ data }) => data.personId !== bringer?.id && mayActFor(view, ref.groupId, me, data.personId))
      .map(({ data: { personId, name } }) => ({
        key: personId,
        label: personId === me ? 'I’ll bring it' : `${name} will bring it`,
        onPress: () => run(releaseItem, ref) && run(claimItem, { ...ref, personId }),
      }));
    const release = { label: 'Leave it for someone else', onPress: () => run(releaseItem, ref) };
    show({ type: 'menu', title: itemTitle(item), actions: [release, ...others] });
  }

  if (!bringer) return <Chip label="Claim" about={itemTitle(item)} onPress={() => run(claimItem, ref)} />;
  const avatar = <Avatar person={bringer} size={32} />;
  return mayChange ? (
    <Touchable aria-label={`Change who brings ${itemTitle(item)}`} onPress={askWho} style={styles.avatar}>
      {avatar}
    </Touchable>
  ) : (
    <View style={styles.avatar}>{avatar}</View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
