import { askByNumberEndpoint } from '@friends/core/discovery/numbers';
import type { Found } from '@friends/core/discovery/personalLinks';
import { knownPerson } from '@friends/core/friends/views';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useClient, useDevice } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { Avatar } from '../../ui/Avatar';
import { Chip } from '../../ui/Chip';
import { Chevron, Row } from '../../ui/Row';
import { useFriendship } from '../friends/useFriendship';
import { type RequestState, useRequest } from './useRequest';

const STATES: Partial<Record<RequestState, string>> = {
  me: 'This is your own number',
  sending: 'Sending…',
  asked: 'Request sent',
  askedMe: 'Wants to be friends',
  friends: 'Friends',
  blocked: 'Blocked',
};

interface FoundRowProps {
  found: Found;
  /** As it was typed or saved. */
  number: string;
  /** Their name in the device's contacts. */
  savedAs?: string;
}

export function FoundRow({ found, number, savedAs }: FoundRowProps): ReactNode {
  const go = useGo();
  const { accept, cancel } = useFriendship(found);
  const { call } = useClient();
  const { region } = useDevice().locale;
  const { id: personId, name } = found;
  const avatar = useLive(
    (session) => knownPerson(session.view, session.personId, personId)?.avatar,
    [personId],
  );
  const { state, send } = useRequest(personId, () => call(askByNumberEndpoint, { personId, number, region }));
  const isFriend = state === 'friends';
  return (
    <Row
      title={name}
      detail={STATES[state] ?? (savedAs && savedAs !== name && `Saved as ${savedAs}`)}
      leading={<Avatar person={{ ...found, avatar }} />}
      trailing={isFriend && <Chevron />}
      onPress={isFriend ? () => go.to('Person', { personId }) : undefined}
      controls={
        (state === 'none' && <Chip label="Add" about={name} icon={UserPlus} onPress={send} />) ||
        (state === 'askedMe' && <Chip label="Accept" about={name} onPress={accept} />) ||
        (state === 'asked' && <Chip label="Undo" about={`request to ${name}`} onPress={cancel} />)
      }
    />
  );
}
