import { createContext, type ReactNode, useEffect, useMemo } from 'react';
import { useDevice, useProvided, useSession } from '../../session/contexts';
import { Chores } from './Chores';
import { Playback } from './Playback';
import { Preparer } from './Preparer';

interface Media {
  preparer: Preparer;
  playback: Playback;
  chores: Chores;
}

const MediaContext = createContext<Media | null>(null);

export const useMedia = (): Media => useProvided(MediaContext);

/** Holds what outlasts a screen, for as long as the person is signed in. */
export function MediaProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const { uploads } = useSession();
  const media = useMemo<Media>(
    () => ({
      preparer: new Preparer(device, uploads),
      playback: new Playback(device.media),
      chores: new Chores(),
    }),
    [device, uploads],
  );
  useEffect(() => () => media.playback.stop(), [media]);
  return <MediaContext value={media}>{children}</MediaContext>;
}
