import { joined } from '@friends/core/words';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useDates } from '../../../session/useDates';
import { CardList } from '../../../ui/CardList';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Tile } from '../../../ui/Tile';
import { TOOLS } from '../../groups/emblems';
import { wordPlan } from '../wording';
import { type Choices, type Part, partKey } from './useChoices';
import { usePlanSheets } from './usePlanSheets';

/** What each line would become. A tap changes it. */
export function Proposals(choices: Choices): ReactNode {
  const { desk, parts, whole } = choices;
  const dates = useDates();
  const { changeOne, changeAll } = usePlanSheets(choices);

  function rowOf(part: Part): ReactNode {
    const { lines, plan } = part;
    const words = plan && wordPlan(desk, plan, dates);
    return (
      <Row
        key={partKey(lines)}
        title={words?.title ?? lines[0]?.text ?? ''}
        detail={words ? joined([words.kind, words.facts]) : 'Stays in the note'}
        maxLines={3}
        leading={<Tile emblem={TOOLS[plan?.tool ?? 'notes']} />}
        trailing={<Icon glyph={ChevronDown} color="muted" />}
        onPress={() => changeOne(part)}
      />
    );
  }

  return (
    <Section
      title="Sort into"
      action={whole.length > 1 ? { label: 'Change all', onPress: changeAll } : undefined}
    >
      <CardList items={parts}>{rowOf}</CardList>
    </Section>
  );
}
