import type { Call } from '@friends/client/types';
import type { ApiError, Result } from '@friends/core/api/endpoint';
import type { Currency } from '@friends/core/money/currency';
import { scanReceiptEndpoint } from '@friends/core/receipts/endpoints';
import type { Scanned } from '@friends/core/receipts/prefill';
import type { FileId } from '@friends/core/sync/files';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useClient, useSession } from '../../session/contexts';
import { useAnswer } from '../../session/useAnswer';
import { useIsOffline } from '../../session/useIsOffline';
import { useLive } from '../../session/useLive';
import { Chip } from '../../ui/Chip';
import { wordError } from '../../wording/errors';
import { Findings, type OfBillFields } from './Findings';
import { ScanStatus, StillReading } from './ScanStatus';

/** Faults that another try would not mend. */
const LASTING: Partial<Record<ApiError, string>> = {
  too_large: 'There is too much on it. The photo is kept, so just type the amount.',
  file_unreadable: 'The photo is damaged. Remove it and take another.',
  tool_off: wordError('tool_off'),
};

interface ScanProps extends OfBillFields {
  fileId: FileId;
  onRead: (scanned: Scanned) => void;
}

/** Has the server read a photo as soon as it has arrived there, and says how that goes. */
export function Scan(props: ScanProps): ReactNode {
  const { fileId } = props;
  const { uploads } = useSession();
  const isOffline = useIsOffline();
  const upload = useLive(() => uploads.stateOf(fileId), [fileId]);
  if (!upload) return <Reading {...props} />;
  if (upload.failure) return <NotRead error={upload.failure} onRetry={() => uploads.retry(fileId)} />;
  if (!isOffline) return <StillReading />;
  return (
    <ScanStatus
      title="Can’t read it offline"
      detail="The photo is kept. Type the amount, or wait for a connection."
    />
  );
}

function Reading({ fileId, onRead, ...form }: ScanProps): ReactNode {
  const { call } = useClient();
  const [expectedCurrency] = useState(form.fields.currency);
  const { result, retry } = useAnswer(
    useCallback(() => scan(call, fileId, expectedCurrency), [call, expectedCurrency, fileId]),
  );
  const tell = useEffectEvent(onRead);
  useEffect(() => {
    if (result?.ok) tell(result.value);
  }, [result]);

  if (!result) return <StillReading />;
  return result.ok ? (
    <Findings scanned={result.value} {...form} />
  ) : (
    <NotRead error={result.error} onRetry={retry} />
  );
}

async function scan(call: Call, fileId: FileId, expectedCurrency: Currency): Promise<Result<Scanned>> {
  const answer = await call(scanReceiptEndpoint, { fileId, expectedCurrency });
  if (!answer.ok) return answer;
  if (answer.value === 'reading') return scan(call, fileId, expectedCurrency);
  return { ok: true, value: { ...answer.value, expectedCurrency } };
}

function NotRead({ error, onRetry }: { error: ApiError; onRetry: () => void }): ReactNode {
  const lasting = LASTING[error];
  return (
    <ScanStatus title="Couldn’t read it" detail={lasting ?? `The photo is kept. ${wordError(error)}`}>
      {!lasting && <Chip label="Try again" icon={RotateCw} onPress={onRetry} />}
    </ScanStatus>
  );
}
