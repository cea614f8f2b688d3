import { eatersAt, type PlannedMeal } from '@friends/core/menu/views';
import { homeOf } from '@friends/core/sync/space';
import { capitalised, joined } from '@friends/core/words';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../../navigation/useGo';
import { useSession } from '../../../session/contexts';
import { useDates } from '../../../session/useDates';
import { useIsOffline } from '../../../session/useIsOffline';
import { useLive } from '../../../session/useLive';
import { Avatar } from '../../../ui/Avatar';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { radius, size, space } from '../../../ui/theme';
import { DateTile } from '../../../ui/Tile';
import { Touchable } from '../../../ui/Touchable';
import { wordPeople } from '../../../wording/people';
import { wordCook, wordDay, wordEating } from '../wording';

interface MenuDayProps {
  groupId: string;
  date: string;
  meals: readonly PlannedMeal[];
}

export function MenuDay({ groupId, date, meals }: MenuDayProps): ReactNode {
  const go = useGo();
  const dates = useDates();
  const out = useLive(
    ({ view, personId }) =>
      wordPeople(view, groupId, eatersAt(view, groupId, { date, mealtime: 'dinner' }).outIds, personId),
    [date, groupId],
  );
  const absence = out && `Dinner without ${out}`;
  const label = `Plan a meal for ${wordDay(date, dates)}`;
  const plan = (): void => go.to('PlanMeal', { groupId, date });
  return (
    <View role="group" aria-label={dates.date(date)} style={styles.day}>
      <View style={styles.side}>
        <DateTile
          caption={dates.dateAs('shortWeekday', date)}
          day={String(Number(date.slice(-2)))}
          isQuiet={date !== dates.today}
        />
      </View>
      <View style={styles.grow}>
        {meals.map((planned) => (
          <MealLine key={planned.meal.id} {...planned} />
        ))}
        {meals.length === 0 && (
          <Touchable
            aria-label={absence ? `Plan a meal. ${absence}, ${wordDay(date, dates)}` : label}
            onPress={plan}
            style={[styles.line, styles.empty]}
          >
            <View style={styles.grow}>
              <Text color="muted">Plan a meal</Text>
              {absence ? (
                <Text variant="detail" color="muted">
                  {absence}
                </Text>
              ) : null}
            </View>
            <Icon glyph={Plus} size={16} color="muted" />
          </Touchable>
        )}
      </View>
      {meals.length > 0 && (
        <View style={styles.side}>
          <IconButton variant="quiet" label={label} icon={Plus} onPress={plan} />
        </View>
      )}
    </View>
  );
}

function MealLine({ meal, dish, cook, eaters }: PlannedMeal): ReactNode {
  const { personId } = useSession();
  const go = useGo();
  const isOffline = useIsOffline();
  const { mealtime } = meal.data;
  return (
    <Touchable
      onPress={() => go.to('Meal', { groupId: homeOf(meal.space), mealId: meal.id })}
      style={styles.line}
    >
      <View style={styles.grow}>
        <Text variant="row" numberOfLines={2}>
          {dish.data.name}
        </Text>
        <Text variant="detail" color="muted">
          {joined([
            mealtime !== 'dinner' && capitalised(mealtime),
            cook && wordCook(cook, personId),
            wordEating(eaters.count),
            meal.pending && isOffline && 'Pending',
          ])}
        </Text>
      </View>
      {cook && <Avatar person={cook} size={28} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'flex-start', paddingStart: space.md, paddingEnd: space.xs },
  side: { minHeight: size.row, justifyContent: 'center' },
  grow: { flex: 1 },
  line: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingStart: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
  },
  // Puts its plus under the other days' buttons.
  empty: { paddingEnd: 14 },
});
