import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { wordError } from '../../wording/errors';
import { useStuckUpload } from './useStuckUpload';
import { wordBytes, wordShare } from './wording';

export function UploadsScreen(): ReactNode {
  const go = useGo();
  const show = useDialog();
  const { uploads } = useSession();
  const { giveUp } = useStuckUpload();
  const unfinished = useLive((session) => session.uploads.list(), []);
  const failed = unfinished.filter(({ failure }) => failure);
  const waiting = unfinished.filter(({ failure }) => !failure);

  function retryAll(): void {
    for (const { id } of failed) uploads.retry(id);
  }

  return (
    <Screen
      header={<Header title="Uploads" onBack={go.back} />}
      footer={failed.length > 1 && <Button label="Retry all" onPress={retryAll} />}
    >
      {unfinished.length === 0 ? (
        <EmptyState
          emblems={[{ icon: Check, hue: 'green' }]}
          title="Everything is sent"
          body="Photos and files wait here while they are on their way."
        />
      ) : (
        <Card>
          {[...failed, ...waiting].map(({ id, name, sent, total, failure }) => (
            <Row
              key={id}
              title={name}
              detail={
                failure
                  ? wordError(failure)
                  : `${sent > 0 ? wordShare(sent, total) : 'Waiting'} · ${wordBytes(total)}`
              }
              controls={
                <>
                  {failure && <Chip label="Retry" about={name} onPress={() => uploads.retry(id)} />}
                  <IconButton
                    label={`Don’t send ${name}`}
                    icon={X}
                    onPress={() =>
                      show({
                        type: 'confirm',
                        title: `Stop sending ${name}?`,
                        body: 'The others won’t get it.',
                        action: { label: 'Don’t send', onPress: () => giveUp({ id }) },
                      })
                    }
                  />
                </>
              }
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
