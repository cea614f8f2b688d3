import { MINUTE } from '@friends/core/time/durations';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import type { LocalFile, Recording } from '../../device/media/services';
import { useDevice } from '../../session/contexts';
import { loudnessOf, WAVEFORM_BARS, waveformOf } from './loudness';
import { useMedia } from './MediaProvider';

const SAMPLE_MS = 100;
const MAX_MS = 30 * MINUTE;

interface Take {
  file: LocalFile;
  durationMs: number;
  waveform: number[];
}

interface Meter {
  phase: 'starting' | 'recording' | 'stopped';
  durationMs: number;
  levels: readonly number[];
}

const SILENCE: Meter = { phase: 'starting', durationMs: 0, levels: waveformOf([]) };

/** Records from mounting until `finish`. The take's file is released on unmounting. */
export function useRecording(
  onFailure: (error: unknown) => void,
): Meter & { finish: () => Promise<Take> | undefined } {
  const { media, ports } = useDevice();
  const { clock } = ports;
  const { playback } = useMedia();
  const [meter, setMeter] = useState(SILENCE);
  const finish = useRef<() => Promise<Take>>(undefined);
  const fail = useEffectEvent(onFailure);
  const navigation = useNavigation();

  // Nothing is recorded out of sight. What was said waits to be sent.
  useEffect(() => navigation.addListener('blur', () => void finish.current?.().catch(fail)), [navigation]);

  useEffect(() => {
    function follow(recording: Recording): () => Promise<Take> {
      const startedAt = clock.now();
      const levels: number[] = [];
      let take: Promise<Take> | undefined;
      let stopSampling = clock.after(0, sample);

      function sample(): void {
        const durationMs = clock.now() - startedAt;
        levels.push(loudnessOf(recording.level()));
        const latest = [...SILENCE.levels, ...levels.slice(-WAVEFORM_BARS)].slice(-WAVEFORM_BARS);
        setMeter({ phase: 'recording', durationMs, levels: latest });
        if (durationMs < MAX_MS) stopSampling = clock.after(SAMPLE_MS, sample);
        else stop().catch(fail);
      }

      function stop(): Promise<Take> {
        if (take) return take;
        stopSampling();
        const durationMs = clock.now() - startedAt;
        const waveform = waveformOf(levels);
        setMeter({ phase: 'stopped', durationMs, levels: waveform });
        take = recording.stop().then((file) => ({ file, durationMs, waveform }));
        return take;
      }

      finish.current = stop;
      return stop;
    }

    playback.stop();
    const started = media.record?.().then(follow);
    started?.catch(fail);
    // A phone takes the microphone from an app in the background. What was said can still be sent.
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background' && Platform.OS !== 'web') finish.current?.().catch(fail);
    });
    return () => {
      leaving.remove();
      started
        ?.then((stop) => stop())
        .then(({ file }) => media.release(file.uri))
        .catch(() => undefined);
    };
  }, [clock, media, playback]);

  return { ...meter, finish: () => finish.current?.() };
}
