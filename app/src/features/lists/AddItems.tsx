import { addItems, itemIdOn, itemsIn } from '@friends/core/lists/adding';
import { suggestionsFor } from '@friends/core/lists/memory';
import { countsThings, type ListRow } from '@friends/core/lists/rows';
import { ItemsText } from '@friends/core/quantities/lines';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useSave } from '../../session/useRun';
import { AddLine } from '../../ui/AddLine';
import { ChipShape } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { column, space } from '../../ui/theme';
import { useToastsAbove } from '../../ui/toastOffset';
import { refOf } from './useList';

/** The bar under a list: a line to type or paste in, and what was bought before. */
export function AddItems({ list, onAdded }: { list: ListRow; onAdded: (itemId: string) => void }): ReactNode {
  const session = useSession();
  const { now } = useDates();
  const { bottom } = useSafeAreaInsets();
  const save = useSave();
  const keepToastsAbove = useToastsAbove();
  const input = useRef<TextInput>(null);
  const draftName = `listDraft/${list.id}`;
  const typed = useLive(({ local }) => local.get(draftName) ?? '', [draftName]);
  const suggestions = useLive(({ view }) => suggestionsFor(view, list, typed, now), [list, now, typed]);
  const [error, setError] = useState<string>();

  function type(text: string): void {
    setError(undefined);
    void session.local.set(draftName, text || undefined);
  }

  function add(text: string): void {
    const failure =
      ItemsText.safeParse(text).error?.issues[0]?.message ?? save(addItems, { ...refOf(list), text });
    if (failure) return setError(failure);
    if (typed) input.current?.focus();
    type('');
    const [first] = itemsIn(text, list);
    if (first) onAdded(itemIdOn(session.view, list, first.name));
  }

  return (
    <View onLayout={keepToastsAbove} style={[styles.bar, { paddingBottom: bottom + space.md }]}>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((text) => (
            <ChipShape key={text} aria-label={`Add ${text}`} onPress={() => add(text)}>
              <Icon glyph={Plus} size={14} />
              <Text variant="detail" weight="semibold">
                {text}
              </Text>
            </ChipShape>
          ))}
        </ScrollView>
      )}
      <View style={styles.line}>
        <AddLine
          ref={input}
          takesLines
          label="Add an item"
          placeholder={countsThings(list) ? 'Add “2 kg potatoes”' : 'Add an item'}
          value={typed}
          error={error}
          onChange={type}
          onAdd={() => add(typed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...column, paddingTop: space.xs },
  suggestions: { gap: 6, paddingHorizontal: space.gutter },
  line: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.xs },
});
