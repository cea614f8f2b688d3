import type { Place } from '@friends/core/places/place';
import { MAX_TIP_LENGTH, type TipRow, TipText } from '@friends/core/places/rows';
import { addTip, deleteTip, editTip } from '@friends/core/places/tips';
import { type ShownTip, tipsAt } from '@friends/core/places/views';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClient, useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun, useSave } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { useDialog } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { ShowMore } from '../../ui/ShowMore';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { showToast } from '../../ui/toast';
import { AvatarLink } from '../friends/AvatarLink';

export function Tips({ place }: { place: Place }): ReactNode {
  const { personId: me } = useSession();
  const client = useClient();
  const show = useDialog();
  const run = useRun();
  const save = useSave();
  const tips = useLive(({ view }) => tipsAt(view, me, place.id), [me, place.id]);

  function write(tip?: TipRow): void {
    const tipId = tip?.id ?? client.newId();
    show({
      type: 'prompt',
      title: tip ? 'Edit tip' : 'Leave a tip',
      label: 'Tip for your friends',
      initial: tip?.data.text,
      input: {
        multiline: true,
        returnKeyType: 'default',
        placeholder: `What to order, when to go… Up to ${MAX_TIP_LENGTH} characters.`,
      },
      schema: TipText,
      submitLabel: 'Save tip',
      onSubmit: (text) => (tip ? save(editTip, { tipId, text }) : save(addTip, { tipId, place, text })),
    });
  }

  function remove(tip: TipRow): void {
    if (run(deleteTip, { tipId: tip.id }))
      showToast('Tip deleted', () => run(addTip, { ...tip.data, tipId: client.newId() }));
  }

  function showMenu(tip: TipRow): void {
    show({
      type: 'menu',
      title: 'Your tip',
      actions: [
        { label: 'Edit', icon: Pencil, onPress: () => write(tip) },
        { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => remove(tip) },
      ],
    });
  }

  return (
    <Section title="Tips" action={{ label: 'Leave a tip', onPress: write }}>
      <ShowMore items={tips}>
        {(shown) => (
          <Card>
            {shown.map(({ tip, author }) => (
              <TipLine
                key={tip.space + tip.id}
                tip={tip}
                author={author}
                onMenu={author.id === me ? () => showMenu(tip) : undefined}
              />
            ))}
            {shown.length === 0 && (
              <Row
                title="No tips yet"
                detail="Know what’s good here? Only your friends can read it."
                leading={<Tile emblem={{ icon: Lightbulb, hue: 'amber' }} />}
              />
            )}
          </Card>
        )}
      </ShowMore>
    </Section>
  );
}

/** `onMenu` is for my own. */
function TipLine({ tip, author, onMenu }: ShownTip & { onMenu?: () => void }): ReactNode {
  const dates = useDates();
  return (
    <View style={styles.line}>
      <AvatarLink person={author} size={size.tile} />
      <View style={styles.words}>
        <Text variant="message" selectable>
          {tip.data.text}
        </Text>
        <Text variant="detail" color="muted">
          {`${onMenu ? 'You' : author.name} · ${tip.pending ? 'Pending' : dates.day(tip.data.at)}`}
        </Text>
      </View>
      {onMenu && <IconButton label="Tip options" icon={Ellipsis} onPress={onMenu} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: 10 },
  words: { flex: 1, minWidth: 0, paddingVertical: space.xs / 2 },
});
