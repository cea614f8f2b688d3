import type { GroupRow } from '@friends/core/groups/rows';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { Touchable } from '../../ui/Touchable';
import { useIsWide } from '../../ui/useIsWide';
import { countedPeople } from '../../wording/counts';
import { useUnreadCount } from '../chat/useChats';
import { coverOf } from '../groups/coverOf';
import { PURPOSES } from '../groups/emblems';
import { type OfGroup, usePeopleCount } from '../groups/useGroups';
import { Picture } from '../media/Picture';

/** A strip to swipe on a phone. In a wide window they wrap, since a mouse can't swipe. */
export function GroupCards({ groups }: { groups: readonly GroupRow[] }): ReactNode {
  const styles = useStyles();
  const isGrid = useIsWide() || groups.length <= 2;
  const cards = groups.map((group) => (
    <View key={group.id} style={isGrid ? styles.inGrid : styles.inStrip}>
      <GroupCard group={group} />
    </View>
  ));
  if (isGrid) return <View style={styles.grid}>{cards}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.strip}
    >
      {cards}
    </ScrollView>
  );
}

function GroupCard({ group }: OfGroup): ReactNode {
  const styles = useStyles();
  const go = useGo();
  const unread = useUnreadCount(group.id);
  const people = countedPeople(usePeopleCount(group.id));
  const { name, purpose } = group.data;
  const cover = coverOf(group);
  return (
    <Touchable
      aria-label={`${name}, ${people}${unread > 0 ? `, ${unread} unread` : ''}`}
      onPress={() => go.to('Group', { groupId: group.id })}
      style={styles.card}
    >
      {cover ? (
        <View style={styles.cover}>
          <Picture attachment={cover} version="thumb" isQuiet />
        </View>
      ) : (
        <Tile emblem={PURPOSES[purpose]} />
      )}
      <Text variant="row" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="detail" color="muted">
        {people}
      </Text>
      <View style={styles.badge}>
        <Badge count={unread} of="unread" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  inGrid: { width: '50%', padding: 5 },
  bleed: { marginHorizontal: -space.gutter },
  strip: { gap: 10, paddingHorizontal: space.gutter },
  inStrip: { width: 136 },
  card: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  // Ends where the tile would, so that names line up across cards.
  cover: {
    height: space.md + size.tile,
    marginTop: -space.md,
    marginHorizontal: -space.md,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
    backgroundColor: colors.sunken,
  },
  name: { marginTop: space.sm },
  badge: { position: 'absolute', top: space.md, end: space.md },
}));
