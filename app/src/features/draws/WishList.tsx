import { WishText } from '@friends/core/draws/rows';
import type { ListedWish } from '@friends/core/draws/wishes';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useClient } from '../../session/contexts';
import { AddLine } from '../../ui/AddLine';
import { Card } from '../../ui/Card';
import { useDialog } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Link } from '../../ui/Link';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useForm } from '../../ui/useForm';
import { textParts } from '../chat/messages/textParts';

const NewWish = z.object({ text: WishText });

/** A null text removes the wish. Gives words for what went wrong, if anything did. */
export type SaveWish = (wishId: string, text: string | null) => Promise<string | undefined>;

interface WishListProps {
  title: string;
  wishes: readonly ListedWish[];
  /** Absent for a list that is not mine to change. */
  save?: SaveWish;
}

/** A shop's address is too long to read, so a link shows as its site. */
const siteOf = (link: string): string => link.replace(/^(\w+:\/\/)?(www\.)?|[/?#].*/gis, '');

export function WishList({ title, wishes, save }: WishListProps): ReactNode {
  return (
    <Section title={title}>
      <View role="group" aria-label={title} style={styles.list}>
        {wishes.length > 0 && (
          <Card>
            {wishes.map((wish) => (
              <View key={wish.wishId} style={styles.wish}>
                <Text variant="message" selectable style={styles.words}>
                  {textParts(wish.text).map(({ text, href }, at) =>
                    href ? (
                      <Link key={at} href={href}>
                        {siteOf(text)}
                      </Link>
                    ) : (
                      text
                    ),
                  )}
                </Text>
                {save && <WishControls wish={wish} save={save} />}
              </View>
            ))}
          </Card>
        )}
        {save ? <AddWish save={save} /> : wishes.length === 0 && <Text color="muted">No wishes yet.</Text>}
      </View>
    </Section>
  );
}

function WishControls({ wish: { wishId, text }, save }: { wish: ListedWish; save: SaveWish }): ReactNode {
  const show = useDialog();

  function edit(): void {
    show({
      type: 'prompt',
      title: 'Change this wish',
      label: 'Wish',
      initial: text,
      schema: WishText,
      submitLabel: 'Save',
      onSubmit: (changed) => save(wishId, changed),
    });
  }

  async function remove(): Promise<void> {
    const failure = await save(wishId, null);
    if (failure) showToast(failure);
    else showToast('Wish removed', () => void save(wishId, text).then((words) => words && showToast(words)));
  }

  return (
    <>
      <IconButton label={`Change ${text}`} icon={Pencil} variant="quiet" onPress={edit} />
      <IconButton label={`Remove ${text}`} icon={X} variant="quiet" onPress={() => void remove()} />
    </>
  );
}

function AddWish({ save }: { save: SaveWish }): ReactNode {
  const { newId } = useClient();
  // Kept until it is saved, so that trying again after a lost answer adds no twin.
  const [wishId, setWishId] = useState(newId);
  const form = useForm({ schema: NewWish, initial: { text: '' }, onSubmit: add });

  async function add({ text }: { text: string }): Promise<string | void> {
    const failure = await save(wishId, text);
    if (failure) return failure;
    setWishId(newId());
    form.reset();
  }

  return (
    <AddLine
      label="New wish"
      placeholder="Add a wish or paste a link"
      {...form.field('text')}
      error={form.errorAt('text') ?? form.failure}
      onAdd={form.submit}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  wish: { minHeight: size.button, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  words: { flex: 1, padding: space.md },
});
