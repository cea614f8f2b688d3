import { sendMessage } from '@friends/core/chat/commands';
import type { ChatRef } from '@friends/core/chat/readMarkers';
import { MAX_MESSAGE_LENGTH, MAX_POLL_OPTIONS, NewPoll, PollOption } from '@friends/core/chat/rows';
import { firstProblem, hasSomethingVisible, requiredText } from '@friends/core/text';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { useGo } from '../../../navigation/useGo';
import { useClient, useSession } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { useSave } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ErrorText } from '../../../ui/Field';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { SwitchRow } from '../../../ui/SwitchRow';
import { TextField } from '../../../ui/TextField';
import { useForm } from '../../../ui/useForm';
import { refusedIn } from '../refused';
import { openChatOf } from '../useChats';

/** Fields left empty are no options. */
const Entered = NewPoll.extend({
  text: requiredText(MAX_MESSAGE_LENGTH, 'Ask a question.'),
  options: z
    .array(z.string())
    .transform((options) => options.filter(hasSomethingVisible))
    .pipe(NewPoll.shape.options),
});

export function NewPollScreen({ route }: ScreenProps<'NewPoll'>): ReactNode {
  const { groupId, chatId, notSentId } = route.params;
  const title = useLive((session) => openChatOf(session, { groupId, chatId })?.title, [chatId, groupId]);
  if (!title) return <Missing what="chat" groupId={groupId} tool="chat" />;
  return <PollForm chat={{ groupId, chatId }} chatTitle={title} notSentId={notSentId} />;
}

function PollForm({
  chat,
  chatTitle,
  notSentId,
}: {
  chat: ChatRef;
  chatTitle: string;
  notSentId?: string;
}): ReactNode {
  const client = useClient();
  const session = useSession();
  const go = useGo();
  const save = useSave();
  const refused = refusedIn(session, chat).find(({ notSent }) => notSent.id === notSentId)?.input;
  const form = useForm({
    schema: Entered,
    initial: { text: refused?.text ?? '', options: ['', ''], allowsMany: false, ...refused?.poll },
    onSubmit({ text, ...poll }): string | undefined {
      const failure = save(sendMessage, { ...chat, messageId: client.newId(), ...refused, text, poll });
      if (!failure) finish();
      return failure;
    },
  });
  const allowLeaving = useDiscardGuard(form.isDirty);

  function finish(): void {
    if (notSentId) session.discard(notSentId);
    allowLeaving();
    go.backTo('Chat', chat);
  }

  const { options, allowsMany } = form.values;
  const fields = options.length < MAX_POLL_OPTIONS && options.every(Boolean) ? [...options, ''] : options;
  return (
    <Screen
      header={<Header title="New poll" subtitle={chatTitle} onBack={go.back} />}
      footer={
        <>
          <ErrorText error={form.errorAt('options') ?? form.failure} />
          <Button label="Send poll" onPress={form.submit} />
        </>
      }
    >
      <TextField label="Question" autoFocus {...form.field('text')} />
      {fields.map((option, place) => (
        <TextField
          key={place}
          label={`Option ${place + 1}`}
          placeholder={place > 1 ? 'Optional' : undefined}
          value={option}
          error={hasSomethingVisible(option) ? firstProblem(PollOption, option) : undefined}
          onChange={(text) =>
            form.set(
              'options',
              fields.map((each, index) => (index === place ? text : each)),
            )
          }
        />
      ))}
      <Card>
        <SwitchRow
          title="Allow several answers"
          isOn={allowsMany}
          onChange={(isOn) => form.set('allowsMany', isOn)}
        />
      </Card>
    </Screen>
  );
}
