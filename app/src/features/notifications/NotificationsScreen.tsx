import { ALERT_KINDS, type AlertKind, alertKinds } from '@friends/core/notifications/alert';
import { editAlertSettings, switchAlertKind } from '@friends/core/notifications/commands';
import { alertSettingsOf } from '@friends/core/notifications/rows';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useGroups } from '../groups/useGroups';
import { GroupAlertsRow } from './GroupAlertsRow';
import { QuietHours } from './QuietHours';
import { ThisDevice } from './ThisDevice';

const KIND_DETAILS: Partial<Record<AlertKind, string>> = {
  mentions: 'Also in chats that you have muted',
  events: 'Planned, moved or cancelled',
  reminders: 'Before an event, unless you said no',
  birthdays: 'On the morning of a friend’s birthday',
  friends: 'Requests, and when yours is accepted',
  trips: 'New stops on your groups’ trips, and on those you follow',
  joinRequests: 'Where you are an admin',
  group: 'Such as new members and new chats',
};

export function NotificationsScreen(): ReactNode {
  const go = useGo();
  const run = useRun();
  const groups = useGroups();
  const settings = useLive(({ view, personId }) => alertSettingsOf(view, personId), []);
  return (
    <Screen header={<Header title="Notifications" onBack={go.back} />}>
      <ThisDevice />
      <Section title="Notify me of" note="On all your devices">
        <Card>
          {alertKinds.map((kind) => (
            <SwitchRow
              key={kind}
              title={ALERT_KINDS[kind]}
              detail={KIND_DETAILS[kind]}
              isOn={!settings.kindsOff.includes(kind)}
              onChange={(isOn) => run(switchAlertKind, { kind, isOn })}
            />
          ))}
        </Card>
      </Section>
      <Section title="Peace and privacy">
        <Card>
          <QuietHours settings={settings} />
          <SwitchRow
            title="Show previews"
            detail="Names and text appear in notifications"
            isOn={settings.showsPreviews}
            onChange={(showsPreviews) => run(editAlertSettings, { showsPreviews })}
          />
        </Card>
      </Section>
      {groups.length > 0 && (
        <Section title="Groups">
          <Card>
            {groups.map((group) => (
              <GroupAlertsRow key={group.id} group={group} title={group.data.name} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
