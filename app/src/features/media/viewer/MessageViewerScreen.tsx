import { isClosed, mayModerate } from '@friends/core/chat/access';
import { deleteMessage } from '@friends/core/chat/commands';
import { Message } from '@friends/core/chat/rows';
import { threadOf } from '@friends/core/chat/views';
import { type ReactNode, useState } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { useDialog } from '../../../ui/dialogs';
import { Loading } from '../../../ui/EmptyState';
import { useReport } from '../../reports/useReport';
import { isVisual } from '../useFile';
import { Viewer } from './Viewer';

export function MessageViewerScreen({ route }: ScreenProps<'MessageViewer'>): ReactNode {
  const { groupId, chatId, messageId, at } = route.params;
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const report = useReport();
  const [place, setPlace] = useState(Number(route.params.place));
  const { message, mayDelete } = useLive(
    (session) => {
      const found = session.find(Message, threadOf({ groupId, chatId }), { id: messageId, sort: Number(at) });
      const { view, personId } = session;
      const mayWrite = typeof found === 'object' && !isClosed(view, groupId);
      return { message: found, mayDelete: mayWrite && mayModerate(view, found, personId) };
    },
    [at, chatId, groupId, messageId],
  );

  if (message === 'loading') return <Loading />;
  const shown = typeof message === 'object' ? message : undefined;
  const files = shown?.data.attachments?.filter(isVisual) ?? [];
  const file = files[place];
  if (!shown || !file) return <Missing what="photo" groupId={groupId} tool="chat" />;

  function askToDelete(): void {
    show({
      type: 'confirm',
      title: 'Delete this message?',
      body: 'It is deleted for everyone, with all its photos and files.',
      action: { label: 'Delete', onPress: () => run(deleteMessage, { groupId, messageId }) && go.back() },
    });
  }

  return (
    <Viewer
      files={[files[place - 1], file, files[place + 1]]}
      credit={{ groupId, personId: shown.data.authorId, at: shown.data.at }}
      place={place}
      count={files.length}
      onTurn={(direction) => setPlace(place + direction)}
      onDelete={mayDelete ? askToDelete : undefined}
      onReport={() => report({ message: shown })}
    />
  );
}
