import { SECOND } from '@friends/core/time/durations';
import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { PermissionDenied, type Recording, type Sound, type SoundListener, type Source } from '../services';

const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;

/** AAC in MP4, which every phone and browser plays. The recorder takes its platform's options flat. */
const VOICE = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios' ? ios : android),
};

const setMode = (allowsRecording: boolean): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });

export async function record(): Promise<Recording> {
  if (!(await requestRecordingPermissionsAsync()).granted) throw new PermissionDenied('microphone');
  await setMode(true);
  const recorder = new AudioModule.AudioRecorder(VOICE);
  await recorder.prepareToRecordAsync();
  // A recording ends when the screen locks.
  await activateKeepAwakeAsync('recording');
  recorder.record();

  return {
    level: () => recorder.getStatus().metering ?? -Infinity,
    async stop() {
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error('Nothing was recorded.');
        return { uri: recorder.uri, name: 'Voice note.m4a', mimeType: 'audio/mp4' };
      } finally {
        recorder.release();
        await Promise.allSettled([setMode(false), deactivateKeepAwake('recording')]);
      }
    },
  };
}

export function openSound(source: Source, listener: SoundListener): Sound {
  void setMode(false);
  const player = createAudioPlayer(source, { updateInterval: 200 });
  const updates = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) listener.onFailure();
    else if (status.didJustFinish) listener.onEnd();
    else if (status.isLoaded && !status.isBuffering)
      listener.onProgress({
        isPlaying: status.playing,
        positionMs: status.currentTime * SECOND,
        durationMs: status.duration * SECOND || undefined,
      });
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (positionMs) => void player.seekTo(positionMs / SECOND),
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    close() {
      updates.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}
