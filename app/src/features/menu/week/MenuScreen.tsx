import { eachDay } from '@friends/core/agenda/periods';
import { menuOn, weekFrom } from '@friends/core/menu/views';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hand from 'lucide-react-native/icons/hand';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { useGo } from '../../../navigation/useGo';
import { useDates } from '../../../session/useDates';
import { useLive } from '../../../session/useLive';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { useDialog } from '../../../ui/dialogs';
import { space } from '../../../ui/theme';
import { PeriodBar } from '../../agenda/PeriodBar';
import { TOOLS } from '../../groups/emblems';
import { ToolPage } from '../../groups/ToolPage';
import { useGroupsWith } from '../../groups/useGroups';
import { useDay } from '../useDay';
import { DaysOut } from './DaysOut';
import { MenuDay } from './MenuDay';
import { Requests } from './Requests';

export function MenuScreen({ route: { params }, navigation }: ScreenProps<'Menu'>): ReactNode {
  const { groupId } = params;
  const go = useGo();
  const show = useDialog();
  const { today } = useDates();
  const from = useDay(params.from);
  const days = weekFrom(from);
  const week = useLive(({ view }) => menuOn(view, groupId, weekFrom(from)), [from, groupId]);
  const hasLists = useGroupsWith('lists', groupId).length > 0;

  const askDaysOut = (): void =>
    show({
      type: 'custom',
      title: 'When are you eating?',
      render: () => <DaysOut groupId={groupId} days={days} />,
    });

  return (
    <ToolPage
      tool="menu"
      groupId={groupId}
      title="Week menu"
      footer={
        hasLists &&
        week.some(({ meal }) => meal.data.date >= today) && (
          <Button
            label="Add ingredients"
            icon={TOOLS.lists.icon}
            onPress={() => go.to('AddIngredients', { groupId, from })}
          />
        )
      }
    >
      <View style={styles.chips}>
        <Chip label="Dishes" icon={BookOpen} onPress={() => go.to('Dishes', { groupId })} />
        <Chip label="Request a dish" icon={Hand} onPress={() => go.to('RequestDish', { groupId })} />
        <Chip label="I’m out…" icon={UserX} onPress={askDaysOut} />
      </View>
      <Requests groupId={groupId} />
      <PeriodBar
        period="week"
        day={from}
        days={days}
        onPick={(day) => navigation.setParams({ from: day === today ? undefined : day })}
      />
      <Card>
        {eachDay(days).map((date) => (
          <MenuDay
            key={date}
            groupId={groupId}
            date={date}
            meals={week.filter(({ meal }) => meal.data.date === date)}
          />
        ))}
      </Card>
    </ToolPage>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -space.xs },
});
