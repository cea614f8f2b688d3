import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import type { LocalFile } from '../../device/media/services';
import type { Action } from '../../ui/Button';
import { usePick } from './usePick';

/** A menu’s ways to get one photo. */
export function usePhotoSources(onPicked: (file: LocalFile) => void, isSquare = false): Action[] {
  const pick = usePick();

  async function pickFrom(source: 'library' | 'camera'): Promise<void> {
    const [file] = await pick(source, { limit: 1, onlyPhotos: true, isSquare });
    if (file) onPicked(file);
  }

  return [
    { label: 'Choose a photo', icon: Image, onPress: () => void pickFrom('library') },
    { label: 'Take a photo', icon: Camera, onPress: () => void pickFrom('camera') },
  ];
}
