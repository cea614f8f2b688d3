import { SECOND } from '@friends/core/time/durations';
import { PermissionDenied, type Recording, type Sound, type SoundListener, type Source } from '../services';
import { localFileOf } from './files';

/** Best first. Everything plays AAC; an iPhone's own player opens MP4 but not WebM. */
const FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/mp4', 'audio/webm'];

async function openMicrophone(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw isDenied ? new PermissionDenied('microphone') : error;
  }
}

export async function record(): Promise<Recording> {
  const stream = await openMicrophone();
  const type = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
  const recorder = new MediaRecorder(stream, { mimeType: type, audioBitsPerSecond: 96_000 });
  const pieces: Blob[] = [];
  recorder.addEventListener('dataavailable', ({ data }) => pieces.push(data));
  // It also stops by itself when the microphone is unplugged.
  const stopped = new Promise((resolve) => recorder.addEventListener('stop', resolve));
  recorder.start();

  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);

  return {
    level() {
      analyser.getFloatTimeDomainData(samples);
      return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
    },
    async stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      await Promise.all([stopped, context.close()]);
      return localFileOf(new File(pieces, `Voice note.${type === 'audio/webm' ? 'webm' : 'm4a'}`, { type }));
    },
  };
}

export function openSound({ uri }: Source, listener: SoundListener): Sound {
  const audio = new Audio(uri);
  const closing = new AbortController();
  const on = (event: string, tell: () => void): void =>
    audio.addEventListener(event, tell, { signal: closing.signal });

  for (const event of ['play', 'pause', 'timeupdate'])
    on(event, () =>
      listener.onProgress({
        isPlaying: !audio.paused,
        positionMs: audio.currentTime * SECOND,
        durationMs: Number.isFinite(audio.duration) ? audio.duration * SECOND : undefined,
      }),
    );
  on('ended', listener.onEnd);
  on('error', listener.onFailure);

  return {
    // It rejects when paused early, and at a failure, which `error` reports.
    play: () => void audio.play().catch(() => undefined),
    pause: () => audio.pause(),
    seek: (positionMs) => void (audio.currentTime = positionMs / SECOND),
    setSpeed: (speed) => void (audio.playbackRate = speed),
    close() {
      closing.abort();
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
