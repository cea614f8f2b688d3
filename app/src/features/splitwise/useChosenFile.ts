import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { type Export, readExport } from '@friends/core/splitwise/readExport';
import { useState } from 'react';
import { useDevice } from '../../session/contexts';
import { wordError } from '../../wording/errors';
import { usePick } from '../media/usePick';

const MAX_MEGABYTES = 5;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;

type Reading = Export | { error: string };

interface ChosenFile {
  file: (Reading & { name: string }) | undefined;
  isReading: boolean;
  choose: () => void;
  forget: () => void;
}

/** The file is read on the device, and never leaves it. */
export function useChosenFile(): ChosenFile {
  const { media } = useDevice();
  const pick = usePick();
  const [file, setFile] = useState<ChosenFile['file']>();
  const [isReading, setIsReading] = useState(false);

  const read = (uri: string): Promise<Reading> =>
    media.read(uri, 0, MAX_BYTES + 1).then(
      (bytes) =>
        bytes.length > MAX_BYTES
          ? { error: `This file is larger than ${MAX_MEGABYTES} MB. If it is an export, import it in parts.` }
          : readExport(legacyHookDecode(bytes)),
      () => ({ error: wordError('file_unreadable') }),
    );

  async function choose(): Promise<void> {
    const [picked] = await pick('files', { limit: 1 });
    if (!picked) return;
    setIsReading(true);
    setFile({ ...(await read(picked.uri)), name: picked.name });
    setIsReading(false);
    media.release(picked.uri);
  }

  return { file, isReading, choose: () => void choose(), forget: () => setFile(undefined) };
}
