import { leftBehindBy } from '@friends/core/account/views';
import { DELETED_NAME } from '@friends/core/groups/memberCommands';
import Baby from 'lucide-react-native/icons/baby';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useLive } from '../../session/useLive';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** What deleting this person's account takes, and what it leaves. */
export function Consequences(): ReactNode {
  const { erasedGroups, deletedChildren, newAdmins } = useLive(
    ({ view, personId }) => leftBehindBy(view, personId),
    [],
  );
  return (
    <>
      <Text color="muted">
        You leave all your groups and are signed out everywhere. It happens at once, and can’t be undone.
      </Text>
      <Section title="What goes">
        <Card>
          <Row
            title="Your account and profile"
            detail="Name, e-mail address, number, payment details, friends, settings and personal events"
            leading={<Icon glyph={User} color="bad" />}
          />
          <Row
            title="Your pictures"
            detail="All that you added to albums, and the profile pictures and covers that you chose"
            leading={<Icon glyph={Images} color="bad" />}
          />
          {deletedChildren.length > 0 && (
            <Row
              title="Profiles of children with no other guardian"
              detail={`${deletedChildren.join(', ')}. To keep one, add a guardian first.`}
              leading={<Icon glyph={Baby} color="bad" />}
            />
          )}
          {erasedGroups.length > 0 && (
            <Row
              title="Groups with nobody else in them"
              detail={erasedGroups.join(', ')}
              leading={<Icon glyph={Users} color="bad" />}
            />
          )}
        </Card>
      </Section>
      <Section title="What stays">
        <Card>
          <Row
            title={`Your messages, as “${DELETED_NAME}”`}
            detail="With their photos and files. Where someone wrote your name, that stays too."
            leading={<Icon glyph={MessageCircle} />}
          />
          <Row
            title="What you did in groups"
            detail="Events, polls, votes and reactions, without your name"
            leading={<Icon glyph={Calendar} />}
          />
          {newAdmins.length > 0 && (
            <Row
              title="Groups that you run"
              detail={newAdmins.map(({ group, admin }) => `${admin} becomes admin of ${group}.`).join(' ')}
              leading={<Icon glyph={Users} />}
            />
          )}
          <Row
            title="Any report by you or about you"
            detail="Until whoever runs this server closes it"
            leading={<Icon glyph={Flag} />}
          />
        </Card>
      </Section>
    </>
  );
}
