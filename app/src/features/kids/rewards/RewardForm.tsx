import { addReward, editReward } from '@friends/core/kids/rewards';
import { RewardDetails, type RewardRow } from '@friends/core/kids/rows';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { useClient } from '../../../session/contexts';
import { useSave } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { useDialog } from '../../../ui/dialogs';
import { Field } from '../../../ui/Field';
import { FormFooter } from '../../../ui/FormFooter';
import { TextField } from '../../../ui/TextField';
import { changedFields, useForm } from '../../../ui/useForm';
import { EmojiPicker } from '../../chat/emoji/EmojiPicker';
import { QuickReactions } from '../../chat/emoji/QuickReactions';

const EMOJI = ['🎁', '🍦', '🎮', '🎬', '🌙', '🍕'] as const;

const Typed = RewardDetails.extend({ cost: z.string().transform(Number).pipe(RewardDetails.shape.cost) });

/** Returns a function that opens the form: for this reward, or for a new one. */
export function useRewardForm(groupId: string): (reward?: RewardRow) => void {
  const show = useDialog();
  return (reward) =>
    show({
      type: 'custom',
      title: reward ? 'Edit reward' : 'New reward',
      holdsInput: true,
      render: (close) => <RewardForm groupId={groupId} before={reward} close={close} />,
    });
}

interface RewardFormProps {
  groupId: string;
  before: RewardRow | undefined;
  close: () => void;
}

function RewardForm({ groupId, before, close }: RewardFormProps): ReactNode {
  const client = useClient();
  const save = useSave();
  const [isBrowsing, setIsBrowsing] = useState(false);
  const { name = '', emoji = EMOJI[0], cost = 10 } = before?.data ?? {};
  const form = useForm({
    schema: Typed,
    initial: { name, emoji, cost: String(cost) },
    onSubmit: (typed) => store(typed) ?? close(),
  });

  function store(typed: RewardDetails): string | undefined {
    if (!before) return save(addReward, { groupId, rewardId: client.newId(), reward: typed });
    const changes = changedFields(before.data, typed);
    if (Object.keys(changes).length === 0) return undefined;
    return save(editReward, { groupId, rewardId: before.id, reward: changes });
  }

  function pick(picked: string): void {
    form.set('emoji', picked);
    setIsBrowsing(false);
  }

  if (isBrowsing)
    return (
      <>
        <EmojiPicker chosen={form.values.emoji} onPick={pick} />
        <Button variant="secondary" label="Back" onPress={() => setIsBrowsing(false)} />
      </>
    );
  return (
    <>
      <TextField
        label="Name"
        placeholder="An ice cream"
        autoFocus={!form.values.name}
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <TextField
        label="Cost in points"
        inputMode="numeric"
        onSubmitEditing={form.submit}
        {...form.field('cost')}
      />
      <Field label="Picture">
        <QuickReactions
          quick={EMOJI}
          chosen={form.values.emoji}
          onPick={pick}
          onMore={() => setIsBrowsing(true)}
        />
      </Field>
      <FormFooter form={form} label={before ? 'Save' : 'Add reward'} />
    </>
  );
}
