import type { Discovery } from '@friends/core/people/rows';
import BookUser from 'lucide-react-native/icons/book-user';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { ChoiceList, type ChoiceProps, type Option } from '../../ui/Choice';
import { Icon } from '../../ui/Icon';

const OPTIONS: readonly Option<Discovery>[] = [
  {
    value: 'contacts',
    label: 'Contacts only',
    detail: 'People in the contacts that you share',
    leading: <Icon glyph={BookUser} />,
  },
  {
    value: 'everyone',
    label: 'Everyone',
    detail: 'Anyone who has your exact number',
    leading: <Icon glyph={Globe} />,
  },
];

export function DiscoveryChoice(choice: Pick<ChoiceProps<Discovery>, 'value' | 'onChange'>): ReactNode {
  return <ChoiceList label="Who can find you by number" options={OPTIONS} {...choice} />;
}
