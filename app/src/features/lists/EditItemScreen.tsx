import { itemMeant } from '@friends/core/lists/access';
import { editItem } from '@friends/core/lists/editItem';
import { deleteItems, restoreItems } from '@friends/core/lists/removing';
import { countsThings, type ListItemRow } from '@friends/core/lists/rows';
import { StoreType } from '@friends/core/lists/storeTypes';
import { stillWanted } from '@friends/core/lists/views';
import { wordPerson } from '@friends/core/groups/views';
import { Item } from '@friends/core/quantities/item';
import { readQuantities } from '@friends/core/quantities/readQuantity';
import { wordQuantities } from '@friends/core/quantities/words';
import { Repeat } from '@friends/core/repeats/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { useRun, useSave } from '../../session/useRun';
import { ChoicePills } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { FormFooter } from '../../ui/FormFooter';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { changedFields, useForm } from '../../ui/useForm';
import { RepeatField } from '../repeats/RepeatField';
import { itemRefOf, type OpenList, refOf, useList } from './useList';
import { itemTitle, STORES } from './wording';

const Draft = Item.omit({ quantities: true }).extend({
  quantity: z
    .string()
    .refine((text) => readQuantities(text) !== undefined, 'Write it like 2, 500 g or 3 tins.'),
  storeType: StoreType,
  repeat: Repeat.nullable(),
});
type Draft = z.infer<typeof Draft>;

function draftOf({ data }: ListItemRow): Draft {
  const { name, note, quantities } = stillWanted(data);
  return {
    name,
    note,
    quantity: wordQuantities(quantities),
    storeType: data.storeType,
    // Parsed as the form's result will be, so that its fields compare in the same order.
    repeat: Repeat.safeParse(data.repeats?.repeat).data ?? null,
  };
}

export function EditItemScreen({ route: { params } }: ScreenProps<'EditItem'>): ReactNode {
  const open = useList(params);
  const item = useLive(({ view }) => itemMeant(view, params), [params]);
  if (!open || !item) return <Missing what="item" groupId={params.groupId} tool="lists" />;
  return <ItemForm key={params.itemId} {...open} item={item} />;
}

function ItemForm({ list, title, item }: OpenList & { item: ListItemRow }): ReactNode {
  const go = useGo();
  const run = useRun();
  const save = useSave();
  const { today, zone } = useDates();
  const ref = itemRefOf(item);
  const { addedBy, repeats } = item.data;
  const adder = useLive(
    ({ view, personId }) => wordPerson(view, ref.groupId, addedBy, personId),
    [addedBy, ref.groupId],
  );
  const [initial] = useState(() => draftOf(item));
  const [from] = useState(repeats?.from ?? today);
  const form = useForm<Draft, Draft>({ schema: Draft, initial, onSubmit: saveAndLeave });
  const allowLeaving = useDiscardGuard(form.isDirty);

  function leave(): void {
    allowLeaving();
    go.back();
  }

  function saveAndLeave(draft: Draft): string | void {
    const { quantity, repeat, ...rest } = changedFields(initial, draft);
    const quantities = quantity === undefined ? undefined : readQuantities(quantity);
    const changes = { ...rest, quantities, repeats: repeat && { repeat, from, zone } };
    return save(editItem, { ...ref, changes }) ?? leave();
  }

  function deleteWithUndo(): void {
    const input = { ...refOf(list), itemIds: [item.id] };
    if (!run(deleteItems, input)) return;
    leave();
    showToast(`Deleted “${itemTitle(item)}”`, () => run(restoreItems, input));
  }

  return (
    <Screen
      header={
        <Header
          title="Edit item"
          subtitle={`Added by ${adder} · ${title}`}
          onBack={go.back}
          actions={[{ label: 'Delete item', icon: Trash, onPress: deleteWithUndo }]}
        />
      }
      footer={<FormFooter form={form} label="Save" />}
    >
      <TextField label="Name" onSubmitEditing={form.submit} {...form.field('name')} />
      {(countsThings(list) || initial.quantity !== '') && (
        <TextField
          label="Quantity"
          placeholder="Such as 2, 500 g or 3 tins"
          autoCapitalize="none"
          onSubmitEditing={form.submit}
          {...form.field('quantity')}
        />
      )}
      <TextField label="Note" placeholder="Optional" onSubmitEditing={form.submit} {...form.field('note')} />
      {list.data.isShopping && (
        <Field label="Type of store">
          <ChoicePills
            isCompact
            label="Type of store"
            options={STORES}
            value={form.values.storeType}
            onChange={(storeType) => form.set('storeType', storeType)}
          />
        </Field>
      )}
      <RepeatField
        date={from}
        value={form.values.repeat ?? undefined}
        onChange={(repeat) => form.set('repeat', repeat ?? null)}
      />
    </Screen>
  );
}
