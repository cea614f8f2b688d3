import { personIn } from '@friends/core/groups/views';
import type { PersonId } from '@friends/core/ids';
import { homeOf, mainSpace } from '@friends/core/sync/space';
import { awardTo } from '@friends/core/tasks/points';
import { type CompletionRow, HandIn } from '@friends/core/tasks/rows';
import { DAY } from '@friends/core/time/durations';
import { joined } from '@friends/core/words';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { ListSection } from '../../../ui/ListSection';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { radius, size, space, themedStyles } from '../../../ui/theme';
import { Tile } from '../../../ui/Tile';
import { useHistory } from '../../tasks/history/useHistory';
import { Points } from '../../tasks/Points';
import type { OfScore } from '../useScores';

const PRAISE_LASTS_MS = 7 * DAY;

/** What a child has handed in and done: today's and the week's praised ones, unless it `showsAll`. */
export function Deeds({ groupId, score, showsAll }: OfScore & { showsAll: boolean }): ReactNode {
  const childId = score.person.id;
  const { now, isSameDay } = useDates();
  const handIns = useLive(({ view }) => view.list(HandIn, mainSpace(groupId)), [groupId]);
  const isNews = ({ data: { at, reactions = [] } }: CompletionRow): boolean =>
    isSameDay(at, now) || (reactions.length > 0 && now - at < PRAISE_LASTS_MS);
  const done = useHistory(groupId, childId).rows.filter(
    (deed) => !handIns.some(({ id }) => id === deed.id) && (showsAll || isNews(deed)),
  );
  return (
    <>
      <ListSection title="Waiting" items={handIns.filter(({ data }) => data.doerId === childId)}>
        {({ id, data }) => (
          <Row
            key={id}
            title={data.title}
            detail={data.needsApproval ? 'A grown-up will have a look' : 'Your photo is on its way'}
            leading={<Tile emblem={{ icon: Hourglass, hue: 'amber' }} />}
          />
        )}
      </ListSection>
      <ListSection title="You did it!" items={done}>
        {(deed) => <Deed key={deed.id} deed={deed} childId={childId} />}
      </ListSection>
    </>
  );
}

function Deed({ deed, childId }: { deed: CompletionRow; childId: PersonId }): ReactNode {
  const { title, at, doerId, helperIds, reactions = [] } = deed.data;
  const styles = useStyles();
  const dates = useDates();
  const points = useLive(({ view }) => awardTo(view, deed, childId), [childId, deed]);
  const doer = useLive(({ view }) => personIn(view, homeOf(deed.space), doerId), [deed]);
  const part = helperIds.includes(childId) ? `You helped ${doer.name}` : `${doer.name} ticked it off`;
  const praise = useLive(
    ({ view }) =>
      reactions.map(({ personId, emoji }) => ({ ...personIn(view, homeOf(deed.space), personId), emoji })),
    [deed],
  );
  return (
    <>
      <Row
        title={title}
        detail={joined([dates.day(at), doerId !== childId && part])}
        leading={<Tile emblem={{ icon: Check, hue: 'green' }} />}
        trailing={<Points points={points} />}
      />
      {praise.length > 0 && (
        <View style={styles.praise}>
          {praise.map(({ id, name, emoji }) => (
            <View key={id} role="img" aria-label={`${emoji} from ${name}`} style={styles.bubble}>
              <Text style={styles.emoji}>{emoji}</Text>
              <Text variant="row" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  praise: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingStart: size.tile + 2 * space.md,
    paddingEnd: space.md,
    paddingBottom: space.md,
  },
  bubble: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.softAccent,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
  name: { flexShrink: 1 },
}));
