import { eventOf } from '@friends/core/events/rows';
import { addItems } from '@friends/core/lists/adding';
import { thingsAskedFor } from '@friends/core/lists/fromMessage';
import { isEventList, List } from '@friends/core/lists/rows';
import {
  currentLists,
  EVENT_LIST_NAME,
  FIRST_LIST_NAME,
  firstShoppingListId,
  listTitle,
} from '@friends/core/lists/views';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import type { Reader } from '@friends/core/sync/source';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useScreenForm } from '../../navigation/useScreenForm';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useSave } from '../../session/useRun';
import { ChoiceList, type Option } from '../../ui/Choice';
import { Loading } from '../../ui/EmptyState';
import { Field } from '../../ui/Field';
import { FormFooter } from '../../ui/FormFooter';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useCardOrigin } from '../cards/useCardOrigin';
import { ToolPage } from '../groups/ToolPage';

/** The likeliest first: the list of the chat's event, then the first shopping list. Either may have yet to be started. */
function listsFor(reader: Reader, { groupId, chatId }: ChatRef, now: number): Option<string>[] {
  const event = eventOf(reader, groupId, chatId);
  const options = [
    ...(event ? [{ value: event.id, label: event.data.title, detail: EVENT_LIST_NAME }] : []),
    { value: firstShoppingListId(reader, groupId), label: FIRST_LIST_NAME, detail: 'A new list' },
    ...currentLists(reader, groupId, now).map((list) => ({
      value: list.id,
      label: listTitle(reader, list),
      detail: isEventList(list) ? EVENT_LIST_NAME : undefined,
    })),
  ];
  return [...new Map(options.map((option) => [option.value, option])).values()];
}

export function MessageToListScreen({ route: { params } }: ScreenProps<'MessageToList'>): ReactNode {
  const go = useGo();
  const { words, finish } = useCardOrigin(params);
  return (
    <ToolPage tool="lists" groupId={params.groupId} title="Add to a list" holdsList>
      {words === undefined ? (
        <Loading />
      ) : (
        <ItemsForm
          {...params}
          words={words}
          onAdded={(listId) =>
            finish
              ? finish({ kind: List.name, id: listId })
              : go.onTo('List', { groupId: params.groupId, listId })
          }
        />
      )}
    </ToolPage>
  );
}

function ItemsForm({
  groupId,
  chatId,
  words,
  onAdded,
}: ChatRef & { words: string; onAdded: (listId: string) => void }): ReactNode {
  const { now } = useDates();
  const save = useSave();
  const lists = useLive(({ view }) => listsFor(view, { groupId, chatId }, now), [chatId, groupId, now]);
  const form = useScreenForm({
    schema: addItems.input,
    initial: { groupId, listId: lists[0]?.value ?? '', text: thingsAskedFor(words).join('\n') },
    save: (input) => save(addItems, input),
    onSaved: ({ listId }) => onAdded(listId),
  });
  return (
    <Screen isUnderHeader footer={<FormFooter form={form} label="Add and show in chat" />}>
      <TextField label="Items, one on each line" multiline {...form.field('text')} />
      <Field label="List">
        <ChoiceList
          label="List"
          options={lists}
          value={form.values.listId}
          onChange={(id) => form.set('listId', id)}
        />
      </Field>
    </Screen>
  );
}
