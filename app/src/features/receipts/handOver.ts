import { useEffect, useState } from 'react';
import type { LocalFile } from '../../device/media/services';

// Not in the editor’s address, where a link could name any file on the device.
let waiting: LocalFile | undefined;

/** For the editor that is about to open. */
export function handOver(file: LocalFile): void {
  waiting = file;
}

export function useHandedOver(): LocalFile | undefined {
  const [file] = useState(waiting);
  useEffect(() => {
    waiting = undefined;
  }, []);
  return file;
}
