import { createContext, type ReactNode, useEffect, useMemo } from 'react';
import { useDevice, useProvided, useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { showToast } from '../../ui/toast';
import { useCloseGuard } from '../../ui/useCloseGuard';
import { Chores } from './Chores';
import { Playback } from './Playback';
import { Preparer } from './Preparer';
import { Tray } from './Tray';
import { Trays } from './Trays';

interface Media {
  preparer: Preparer;
  playback: Playback;
  chores: Chores;
  trays: Trays;
}

const MediaContext = createContext<Media | null>(null);

export const useMedia = (): Media => useProvided(MediaContext);

/** Holds what outlasts a screen, for as long as the person is signed in. */
export function MediaProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const { uploads } = useSession();
  const media = useMemo((): Media => {
    const preparer = new Preparer(device, uploads);
    const trays = new Trays(
      () => new Tray(preparer, device.media, ({ name }, reason) => showToast(`${name}: ${reason}`)),
    );
    return { preparer, trays, playback: new Playback(device.media), chores: new Chores() };
  }, [device, uploads]);
  useCloseGuard(useLive(() => media.trays.filled.value.size > 0, [media]));
  useEffect(() => () => media.playback.stop(), [media]);
  useEffect(() => () => media.trays.clear(), [media]);
  return <MediaContext value={media}>{children}</MediaContext>;
}
