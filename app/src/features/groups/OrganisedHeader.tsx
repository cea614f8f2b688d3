import { wordPerson } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import type { Row } from '@friends/core/sync/row';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useLive } from '../../session/useLive';
import { HeroHeader } from '../../ui/Header';
import { PURPOSES } from './emblems';
import type { OfGroup } from './useGroups';

interface OrganisedHeaderProps extends OfGroup {
  row: Row<{ title: string; organiserId: PersonId }>;
  menuLabel: string;
  showMenu: (() => void) | undefined;
}

/** For the page of something that one member organises, such as a date poll. */
export function OrganisedHeader({ group, row, menuLabel, showMenu }: OrganisedHeaderProps): ReactNode {
  const { title, organiserId } = row.data;
  const go = useGo();
  const organiser = useLive(
    ({ view, personId }) => wordPerson(view, group.id, organiserId, personId),
    [group.id, organiserId],
  );
  return (
    <HeroHeader
      hue={PURPOSES[group.data.purpose].hue}
      title={title}
      subtitle={`${group.data.name} · by ${organiser}${row.pending ? ' · Pending' : ''}`}
      onBack={go.back}
      actions={showMenu && [{ label: menuLabel, icon: Ellipsis, onPress: showMenu }]}
    />
  );
}
