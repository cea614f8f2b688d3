import {
  DOWNLOAD_NAME,
  DOWNLOAD_PATH,
  DOWNLOADS_PER_HOUR,
  mayDownloadEndpoint,
} from '@friends/core/account/endpoints';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useClient, useDevice, useSession } from '../../session/contexts';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { showToast } from '../../ui/toast';
import { wordError } from '../../wording/errors';

const TOO_OFTEN = `You can download your data ${DOWNLOADS_PER_HOUR} times an hour. Try again later.`;

export function DownloadRow({ detail }: { detail: string }): ReactNode {
  const { call } = useClient();
  const { media } = useDevice();
  const session = useSession();
  const [isBusy, setIsBusy] = useState(false);

  async function download(): Promise<void> {
    const allowed = await call(mayDownloadEndpoint, {});
    if (!allowed.ok)
      return showToast(allowed.error === 'too_many_requests' ? TOO_OFTEN : wordError(allowed.error));
    await media.save({ ...session.sourceOf(DOWNLOAD_PATH), name: DOWNLOAD_NAME, isForLibrary: false });
  }

  function start(): void {
    if (isBusy) return;
    setIsBusy(true);
    void download()
      .catch(() => showToast('The download stopped. Check your connection and free space, and try again.'))
      .finally(() => setIsBusy(false));
  }

  return (
    <Row
      title="Download my data"
      detail={isBusy ? 'Downloading…' : detail}
      leading={<Icon glyph={Download} />}
      onPress={start}
    />
  );
}
