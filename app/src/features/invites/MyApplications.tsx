import { dismissApplication } from '@friends/core/groups/inviteCommands';
import { Application } from '@friends/core/groups/rows';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';

/** The groups that I have asked to join. */
export function MyApplications(): ReactNode {
  const run = useRun();
  const applications = useLive(({ view }) => view.all(Application), []);
  if (applications.length === 0) return null;
  return (
    <Card>
      {applications.map(({ id: groupId, data }) => (
        <Row
          key={groupId}
          title={data.groupName}
          detail={data.declined ? 'Your request was declined' : 'You asked to join'}
          leading={<Tile emblem={{ icon: Hourglass, hue: 'amber' }} />}
          controls={
            <Chip label="Hide" about={data.groupName} onPress={() => run(dismissApplication, { groupId })} />
          }
        />
      ))}
    </Card>
  );
}
