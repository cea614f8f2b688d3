import { editAlertSettings } from '@friends/core/notifications/commands';
import { alertSettingsOf } from '@friends/core/notifications/rows';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice, useSession } from '../../session/contexts';

/**
 * Quiet hours and the times in alerts travel with the person. Only waking moves them, or two devices would
 * take turns for ever.
 */
export function useFollowZone(getsAlerts: boolean): void {
  const { locale, onWake } = useDevice();
  const session = useSession();
  useEffect(() => {
    function follow(): void {
      const { hasQuietHours, zone } = alertSettingsOf(session.view, session.personId);
      if ((getsAlerts || hasQuietHours) && AppState.currentState === 'active' && zone !== locale.zone())
        session.run(editAlertSettings, { zone: locale.zone() });
    }
    follow();
    return onWake(follow);
  }, [getsAlerts, locale, onWake, session]);
}
