import type { Need } from '@friends/core/menu/needs';
import { withQuantities } from '@friends/core/quantities/item';
import { wordItem } from '@friends/core/quantities/words';
import { capitalised } from '@friends/core/words';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { useDialog } from '../../../ui/dialogs';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';

/** What went on the list earlier or was at home, with a way to start afresh. */
export function Provided({ needs, onForget }: { needs: readonly Need[]; onForget: () => void }): ReactNode {
  const show = useDialog();
  if (needs.length === 0) return null;

  function ask(): void {
    show({
      type: 'confirm',
      title: 'Offer all of it again?',
      body: 'The shopping list stays as it is, so whatever is still on it would be added twice.',
      action: { label: 'Start afresh', onPress: onForget },
    });
  }

  const things = needs.map(({ wanted, provided }) => wordItem(withQuantities(wanted, provided)));
  return (
    <Section title="Added or at home" action={{ label: 'Start afresh', onPress: ask }}>
      <Card padded>
        <Text color="muted">{capitalised(things.join(', '))}</Text>
      </Card>
    </Section>
  );
}
