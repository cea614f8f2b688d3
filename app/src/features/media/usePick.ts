import type { MediaServices } from '../../device/media/services';
import { useDevice } from '../../session/contexts';
import { useMediaFailure } from './useMediaFailure';

/** The device's pickers. A failure is explained, and gives no files. */
export function usePick(): MediaServices['pick'] {
  const { media } = useDevice();
  const explain = useMediaFailure();
  return (source, options) =>
    media.pick(source, options).catch((error: unknown) => {
      explain(
        error,
        source === 'camera' ? 'The camera didn’t open. Try again.' : 'That didn’t open. Try again.',
      );
      return [];
    });
}
