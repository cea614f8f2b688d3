import { ListSection } from '../../ui/ListSection';
import type { Unchecked } from '@friends/core/discovery/numbers';
import { matches, parseQuery } from '@friends/core/search/match';
import { type ReactNode, useState } from 'react';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import type { CheckedContact } from './checkedContacts';
import { CONTACTS_EMBLEM } from './emblems';
import { FoundRow } from './FoundRow';
import { useInviteContact } from './useInviteContact';

const FEW = 10;

const NOT_CHECKED: Record<Unchecked, string> = {
  unreadable: 'Not checked: save the full number, with its country code',
  crowded: 'Not checked: too many numbers close to this one',
  overBudget: 'Not checked: too many new numbers lately',
};

export function ContactLists({ contacts }: { contacts: CheckedContact[] }): ReactNode {
  const invite = useInviteContact();
  const [typed, setTyped] = useState('');
  const query = parseQuery(typed);
  const listed = contacts.filter(({ folded }) => query.length === 0 || matches(query, folded));
  const here = listed.filter(({ found }) => found);
  const others = listed.filter(({ found }) => !found);

  if (contacts.length === 0)
    return (
      <EmptyState
        emblems={[CONTACTS_EMBLEM]}
        title="No numbers to check"
        body="The app got no contact with a phone number. You can still find a friend by number or link."
      />
    );
  return (
    <>
      {(contacts.length > FEW || typed !== '') && (
        <TextField
          label="Search contacts"
          value={typed}
          onChange={setTyped}
          autoCorrect={false}
          autoComplete="off"
        />
      )}
      {listed.length === 0 && <Text color="muted">No contact has that name.</Text>}
      {here.length === 0 && query.length === 0 && (
        <Text color="muted">
          Nobody was found. Some may be here, with only their own contacts able to find them: your link
          reaches them too.
        </Text>
      )}
      <ListSection title="Already here" note={String(here.length)} items={here}>
        {({ key, found, numbers: [number], name }) =>
          found && <FoundRow key={key} found={found} number={number} savedAs={name} />
        }
      </ListSection>
      <ListSection title="Invite with your link" note={String(others.length)} items={others}>
        {(contact) => (
          <Row
            key={contact.key}
            title={contact.name}
            detail={contact.unchecked ? NOT_CHECKED[contact.unchecked] : contact.numbers.join('\n')}
            controls={<Chip label="Invite" about={contact.name} onPress={() => invite(contact)} />}
          />
        )}
      </ListSection>
    </>
  );
}
