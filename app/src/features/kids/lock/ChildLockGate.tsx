import { pointsPath } from '@friends/core/paths';
import { type ReactNode, useState } from 'react';
import { useDevice } from '../../../session/contexts';
import { DatesProvider } from '../../../session/useDates';
import { DialogHost } from '../../../ui/dialogs';
import { ToastHost } from '../../../ui/toast';
import { LocationReporter } from '../../nearby/LocationReporter';
import { ChildHome } from '../child/ChildHome';
import { useChildLock, useLockAcrossTabs } from './useChildLock';

interface ChildLockGateProps {
  /** The rest of the app. After a lock it gets a link to start at, as the one that opened the app is stale. */
  children: (link: string | undefined) => ReactNode;
}

/** The child's screen takes the navigator's place, so no address, link, alert or Back has anywhere to lead. */
export function ChildLockGate({ children }: ChildLockGateProps): ReactNode {
  const { serverUrl } = useDevice();
  const shown = useChildLock()?.shown;
  const [groupId, setGroupId] = useState<string>();
  useLockAcrossTabs();
  if (shown && shown.groupId !== groupId) setGroupId(shown.groupId);

  if (!shown) return children(groupId && serverUrl + pointsPath(groupId));
  return (
    <DatesProvider>
      <ToastHost>
        <DialogHost>
          <LocationReporter />
          <ChildHome {...shown} />
        </DialogHost>
      </ToastHost>
    </DatesProvider>
  );
}
