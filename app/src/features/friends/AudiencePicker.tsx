import { Audience } from '@friends/core/people/rows';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ChoiceList, type ChoiceProps } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { type Glyph, Icon } from '../../ui/Icon';
import { countedPeople } from '../../wording/counts';
import { CLOSE_FRIENDS, FRIENDS } from './emblems';
import { useFriends } from './useFriends';

export const AUDIENCES: Record<Audience, { label: string; icon: Glyph }> = {
  friends: { label: 'All friends', icon: FRIENDS.icon },
  closeFriends: { label: 'Close friends', icon: CLOSE_FRIENDS.icon },
  nobody: { label: 'Only me', icon: Lock },
};

const NAMED = 4;

export function wordViewers(people: readonly { name: string }[]): string {
  if (people.length === 0) return 'Nobody yet';
  return people.length > NAMED ? countedPeople(people.length) : people.map(({ name }) => name).join(', ');
}

interface AudiencePickerProps extends Omit<ChoiceProps<Audience>, 'options'> {
  /** For something that may never go to all of them. */
  among?: readonly Audience[];
}

/** Each audience says who is in it today. */
export function AudiencePicker({ among = Audience.options, ...choice }: AudiencePickerProps): ReactNode {
  const friends = useFriends();
  const details: Partial<Record<Audience, string>> = {
    friends: wordViewers(friends),
    closeFriends: wordViewers(friends.filter(({ isClose }) => isClose)),
  };
  const options = among.map((value) => ({
    value,
    label: AUDIENCES[value].label,
    detail: details[value],
    leading: <Icon glyph={AUDIENCES[value].icon} />,
  }));
  return (
    <Field label={choice.label}>
      <ChoiceList {...choice} options={options} />
    </Field>
  );
}
