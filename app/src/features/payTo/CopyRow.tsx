import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect, useState } from 'react';
import { useDevice } from '../../session/contexts';
import type { Action } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';

const SAID_FOR_MS = 2000;

/** The control itself says that it copied: on a phone, a toast would be hidden behind the sheet. */
export function useCopyAction(label: string, text: string): Action {
  const device = useDevice();
  const [outcome, setOutcome] = useState<Omit<Action, 'onPress'>>();
  useEffect(
    () => outcome && device.ports.clock.after(SAID_FOR_MS, () => setOutcome(undefined)),
    [device, outcome],
  );

  async function copy(): Promise<void> {
    setOutcome((await device.copyText(text)) ? { label: 'Copied', icon: Check } : { label: 'Couldn’t copy' });
  }

  return { label, icon: Copy, ...outcome, onPress: () => void copy() };
}

export function CopyRow({
  label,
  text,
  shown = text,
}: {
  label: string;
  text: string;
  shown?: string;
}): ReactNode {
  const copy = useCopyAction('Copy', text);
  return <Row title={shown} detail={label} maxLines={3} controls={<Chip {...copy} about={label} />} />;
}
