import { sharePayTo } from '@friends/core/payTo/commands';
import type { Audience } from '@friends/core/payTo/views';
import { listed } from '@friends/core/words';
import type { ReactNode } from 'react';
import { useSession } from '../../session/contexts';
import { useIsOffline } from '../../session/useIsOffline';
import { useRun } from '../../session/useRun';
import { ListSection } from '../../ui/ListSection';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { useMembers } from '../groups/useGroups';

const NAMES_LISTED = 6;

export function wordAudience(audiences: readonly Audience[]): string {
  const names = audiences.flatMap(({ group, isShared }) => (isShared ? group.data.name : []));
  return names.length > 0 ? `Seen by everyone in ${listed(names)}` : 'Seen only by you';
}

export function Audiences({ audiences }: { audiences: readonly Audience[] }): ReactNode {
  const run = useRun();
  const isOffline = useIsOffline();
  if (audiences.length === 0) return null;
  return (
    <>
      <ListSection title="Who sees them" items={audiences}>
        {(audience) => (
          <AudienceSwitch
            key={audience.group.id}
            {...audience}
            onChange={(isShared) => run(sharePayTo, { groupId: audience.group.id, isShared })}
          />
        )}
      </ListSection>
      <Text variant="detail" color="muted">
        {isOffline
          ? 'You’re offline. A change here reaches the others when you are back online.'
          : 'Whoever joins a group sees them too, until they leave. If you leave, nobody there does.'}
      </Text>
    </>
  );
}

export function AudienceSwitch({
  group,
  isShared,
  onChange,
}: Audience & { onChange: (isShared: boolean) => void }): ReactNode {
  const { personId } = useSession();
  const others = useMembers(group.id).flatMap(({ id, name }) => (id === personId ? [] : name));
  return (
    <SwitchRow
      title={`Everyone in ${group.data.name}`}
      detail={others.length > 0 ? `Now ${listed(others, NAMES_LISTED)}` : 'Whoever joins'}
      isOn={isShared}
      onChange={onChange}
    />
  );
}
