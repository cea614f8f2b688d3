import { refOf } from '@friends/core/draws/access';
import { addExclusion, likelyHouseholds, removeExclusion } from '@friends/core/draws/exclusions';
import { Exclusion } from '@friends/core/draws/rows';
import { personIn } from '@friends/core/groups/views';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Missing } from '../../../navigation/Missing';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useClient } from '../../../session/contexts';
import { useLive } from '../../../session/useLive';
import { useRun } from '../../../session/useRun';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/CardList';
import { Chip } from '../../../ui/Chip';
import { useDialog } from '../../../ui/dialogs';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { ListSection } from '../../../ui/ListSection';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { type Emblem, Tile } from '../../../ui/Tile';
import { showToast } from '../../../ui/toast';
import { PURPOSES } from '../../groups/emblems';
import { Notice } from '../Notice';
import { type OfShown, useDraw, useObstacle } from '../useDraws';
import { wordNames } from '../wording';
import { ExclusionForm } from './ExclusionForm';

export const EXCLUDING: Emblem = { icon: Ban, hue: 'amber' };
const ONE_WAY: Emblem = { icon: ArrowRight, hue: 'blue' };

export function ExclusionsScreen({ route: { params } }: ScreenProps<'Exclusions'>): ReactNode {
  const go = useGo();
  const shown = useDraw(params);
  if (!shown) return <Missing what="gift draw" groupId={params.groupId} tool="draws" />;
  return (
    <Screen header={<Header title="Exclusions" subtitle={shown.draw.data.title} onBack={go.back} />}>
      <Exclusions shown={shown} />
      {shown.isOrganiser && shown.stage === 'open' && <MoreExclusions shown={shown} />}
    </Screen>
  );
}

function Exclusions({ shown }: OfShown): ReactNode {
  const { group, draw, stage, isOrganiser } = shown;
  const run = useRun();
  const obstacle = useObstacle(shown);
  const mayRemove = isOrganiser && (stage === 'open' || obstacle !== undefined);
  const exclusions = useLive(
    ({ view }) =>
      view.list(Exclusion, draw.space, draw.id).map(({ data: rule }) => {
        const people = wordNames(rule.people.map((id) => personIn(view, group.id, id)));
        return rule.giverId
          ? { rule, title: personIn(view, group.id, rule.giverId).name, detail: `Doesn’t draw ${people}` }
          : { rule, title: people, detail: 'Don’t draw each other' };
      }),
    [draw, group.id],
  );

  function drawRow({ rule, title, detail }: (typeof exclusions)[number]): ReactNode {
    const input = { ...refOf(draw), ...rule };
    const undo = stage === 'open' ? (): boolean => run(addExclusion, input) : undefined;
    const remove = (): unknown => run(removeExclusion, input) && showToast('Exclusion removed', undo);
    return (
      <Row
        key={rule.exclusionId}
        title={title}
        detail={detail}
        leading={<Tile emblem={rule.giverId ? ONE_WAY : PURPOSES.household} />}
        controls={
          mayRemove && (
            <IconButton
              label={`Remove the exclusion for ${title}`}
              icon={X}
              variant="quiet"
              onPress={remove}
            />
          )
        }
      />
    );
  }

  if (exclusions.length === 0)
    return (
      <EmptyState
        emblems={[EXCLUDING]}
        title="Anyone can draw anyone"
        body="An exclusion keeps partners or a household apart, or keeps someone from last year’s name."
      />
    );
  return (
    <>
      {obstacle !== undefined && <Notice title="Not everyone can get a name" body={obstacle} />}
      <CardList items={exclusions}>{drawRow}</CardList>
    </>
  );
}

function MoreExclusions({ shown }: OfShown): ReactNode {
  const { group, draw } = shown;
  const client = useClient();
  const run = useRun();
  const show = useDialog();
  const likely = useLive(
    ({ view, personId }) =>
      likelyHouseholds(view, draw, personId).map((people) => ({
        people,
        names: wordNames(people.map((id) => personIn(view, group.id, id))),
      })),
    [draw, group.id],
  );
  const asking = (label: string, isOneWay: boolean): { label: string; onPress: () => void } => ({
    label,
    onPress: () =>
      show({
        type: 'custom',
        title: label,
        holdsInput: true,
        render: (close) => <ExclusionForm shown={shown} isOneWay={isOneWay} close={close} />,
      }),
  });

  return (
    <>
      <ListSection title="One household?" items={likely}>
        {({ people, names }) => (
          <Row
            key={people.join()}
            title={names}
            controls={
              <Chip
                label="Keep apart"
                about={names}
                onPress={() => run(addExclusion, { ...refOf(draw), exclusionId: client.newId(), people })}
              />
            }
          />
        )}
      </ListSection>
      <Button icon={PURPOSES.household.icon} {...asking('Add a couple or household', false)} />
      <Button variant="secondary" icon={ONE_WAY.icon} {...asking('Add a one-way exclusion', true)} />
      <Text variant="detail" color="muted" centered>
        Everyone in the group can see the exclusions.
      </Text>
    </>
  );
}
