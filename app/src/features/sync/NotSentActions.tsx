import type { NotSent } from '@friends/client/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../session/contexts';
import { useCopy } from '../../session/useCopy';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { showToast } from '../../ui/toast';
import { wordError } from '../../wording/errors';
import { describeNotSent } from './describeNotSent';

export function NotSentActions({ entry, onEdit }: { entry: NotSent; onEdit?: () => void }): ReactNode {
  const session = useSession();
  const copy = useCopy();
  const show = useDialog();
  const { text } = describeNotSent(entry);
  const discard = (): void => session.discard(entry.id);

  function retry(): void {
    const refusal = session.retry(entry.id);
    if (refusal) showToast(wordError(refusal));
  }

  function askToDiscard(): void {
    show({
      type: 'confirm',
      title: 'Discard this?',
      body: 'What you wrote will be gone for good.',
      action: { label: 'Discard', onPress: discard },
    });
  }

  return (
    <View style={styles.actions}>
      <Chip label="Retry" onPress={retry} />
      {onEdit && <Chip label="Edit" onPress={onEdit} />}
      {text ? <Chip label="Copy" onPress={() => copy(text)} /> : null}
      <Chip label="Discard" onPress={text ? askToDiscard : discard} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
