import type { NewAttachment } from '@friends/core/sync/files';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LocalFile } from '../../device/media/services';
import { useDevice } from '../../session/contexts';
import { showToast } from '../../ui/toast';
import { useMedia } from '../media/MediaProvider';
import { preparePicture } from '../media/preparePicture';
import { useHandedOver } from './handOver';

export interface ReceiptPhoto {
  /** It was picked in this form, and may still be being prepared. */
  isNew: boolean;
  add: (file: LocalFile) => void;
  remove: () => void;
  /** Call it once the bill is saved. */
  keep: () => void;
}

/** A picked photo is uploaded at once, to be read, and is taken off the server again unless it is kept. */
export function useReceiptPhoto(onChange: (photo: NewAttachment | null) => void): ReceiptPhoto {
  const { media } = useDevice();
  const { preparer } = useMedia();
  const [file, setFile] = useState(useHandedOver());
  const isKept = useRef(false);

  const onPrepared = useEffectEvent((photo: NewAttachment | string) => {
    if (typeof photo === 'string') {
      showToast(photo);
      setFile(undefined);
    } else {
      preparer.start(photo);
      onChange(photo);
    }
  });

  useEffect(() => {
    if (!file) return undefined;
    let isWanted = true;
    const preparing = preparePicture(preparer, media, file, 'receipt');
    void preparing.then((photo) => isWanted && onPrepared(photo));
    return () => {
      isWanted = false;
      void preparing.then((photo) => typeof photo !== 'string' && !isKept.current && preparer.discard(photo));
    };
  }, [file, media, preparer]);

  return {
    isNew: file !== undefined,
    add: setFile,
    remove() {
      setFile(undefined);
      onChange(null);
    },
    keep() {
      isKept.current = true;
    },
  };
}
