import type { InGroup } from '@friends/core/groups/access';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Button } from '../../ui/Button';
import { handOver } from './handOver';
import { usePickReceipt } from './usePickReceipt';

/** Starts a new expense from a photo. */
export function ScanButton({ groupId }: InGroup): ReactNode {
  const go = useGo();
  const scan = usePickReceipt((file) => {
    handOver(file);
    go.to('NewExpense', { groupId });
  });
  return <Button variant="secondary" {...scan} />;
}
