import type { NewAttachment } from '@friends/core/sync/files';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useDevice } from '../../session/contexts';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useMedia } from './MediaProvider';
import { useMediaFailure } from './useMediaFailure';
import { useRecording } from './useRecording';
import { Waveform } from './Waveform';
import { wordDuration } from './wording';

export const useCanRecord = (): boolean => useDevice().media.record !== undefined;

interface VoiceRecorderProps {
  /** Returns whether the message was accepted. The upload then starts, and the recorder closes. */
  onSend: (attachment: NewAttachment) => boolean;
  onClose: () => void;
}

/** Takes the message box's place, and records from the moment it is shown. */
export function VoiceRecorder({ onSend, onClose }: VoiceRecorderProps): ReactNode {
  const styles = useStyles();
  const { preparer } = useMedia();
  const explain = useMediaFailure();
  const [isSending, setIsSending] = useState(false);

  function fail(error: unknown): void {
    explain(error, 'Nothing could be recorded. Check that a microphone is connected and free.');
    onClose();
  }

  const { phase, durationMs, levels, finish } = useRecording(fail);
  useDiscardGuard(phase !== 'starting', { title: 'Discard your voice note?', body: 'It hasn’t been sent.' });

  async function send(): Promise<void> {
    const take = await finish();
    if (!take) return;
    const { file, ...facts } = take;
    const prepared = await preparer.prepare(file, 'original');
    if (!prepared.ok) return showToast(prepared.reason);
    const attachment: NewAttachment = { ...prepared.value, ...facts, type: 'voice' };
    if (!onSend(attachment)) return preparer.discard(attachment);
    preparer.start(attachment);
    onClose();
  }

  return (
    <View role="group" aria-label="Recording a voice note" style={styles.row}>
      <IconButton label="Discard voice note" icon={Trash} disabled={isSending} onPress={onClose} />
      <View style={styles.meter}>
        {phase === 'recording' && <View style={styles.light} />}
        <Text role="timer" weight="semibold" style={styles.time}>
          {phase === 'starting' ? 'Waiting for the microphone…' : wordDuration(durationMs)}
        </Text>
        {phase !== 'starting' && (
          <>
            <View style={styles.wave}>
              <Waveform levels={levels} ink="text" played={1} />
            </View>
            <IconButton
              label="Stop recording"
              icon={CircleStop}
              disabled={phase === 'stopped'}
              onPress={() => void finish()?.catch(fail)}
            />
          </>
        )}
      </View>
      <IconButton
        label="Send voice note"
        icon={ArrowUp}
        variant="primary"
        disabled={phase === 'starting' || isSending}
        onPress={() => {
          setIsSending(true);
          send().then(() => setIsSending(false), fail);
        }}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  meter: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  light: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.bad },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  wave: { flex: 1, overflow: 'hidden' },
}));
