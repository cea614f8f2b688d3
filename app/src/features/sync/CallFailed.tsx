import type { ApiError } from '@friends/core/api/endpoint';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { wordError } from '../../wording/errors';

interface CallFailedProps {
  title: string;
  error: ApiError;
  retry: () => void;
}

/** In place of something that needs the server. */
export function CallFailed({ title, error, retry }: CallFailedProps): ReactNode {
  return (
    <EmptyState emblems={[{ icon: CloudOff, hue: 'amber' }]} title={title} body={wordError(error)}>
      <Button label="Try again" onPress={retry} />
    </EmptyState>
  );
}
