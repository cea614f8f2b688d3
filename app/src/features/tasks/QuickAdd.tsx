import { groupBy } from '@friends/core/collections';
import { groupOf } from '@friends/core/groups/rows';
import { addTask } from '@friends/core/tasks/commands';
import type { TaskReading } from '@friends/core/tasks/quickAdd';
import { TaskTitle } from '@friends/core/tasks/rows';
import { wordPoints } from '@friends/core/tasks/words';
import { firstProblem } from '@friends/core/text';
import { joined } from '@friends/core/words';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useClient, useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useSave } from '../../session/useRun';
import { AddLine } from '../../ui/AddLine';
import { Chip, ChipShape } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { ABOVE_TAB_BAR, useToastsAbove } from '../../ui/toastOffset';
import { wordPeople } from '../../wording/people';
import { useGroupsWith } from '../groups/useGroups';
import { useReadTask } from './useReadTask';
import { useTaskLine } from './useTaskLine';
import { wordDue, wordSeries } from './wording';

/** One line makes a task. */
export const QuickAdd = memo(function QuickAdd({ home }: { home: string }): ReactNode {
  const styles = useStyles();
  const client = useClient();
  const go = useGo();
  const save = useSave();
  const dates = useDates();
  const read = useReadTask();
  const keepToastsAbove = useToastsAbove(ABOVE_TAB_BAR);
  const groups = useGroupsWith('tasks');
  const [{ line, rejected }, setDraft] = useTaskLine(home);
  const [error, setError] = useState<string>();
  const reading = line.trim() ? read(line, { home, groups, rejected }) : undefined;

  function type(typed: string): void {
    setDraft({ line: typed, rejected });
    setError(undefined);
  }

  function add({ groupId, details }: TaskReading): void {
    const failure =
      firstProblem(TaskTitle, details.title) ?? save(addTask, { groupId, taskId: client.newId(), details });
    if (failure) return setError(failure);
    type('');
    // It may have gone out of sight, further down or into another group.
    const elsewhere = groups.find(({ id }) => id === groupId && id !== home)?.data.name;
    showToast(
      joined([elsewhere ? `Added to ${elsewhere}` : 'Added', details.due && wordDue(details.due, dates)]),
    );
  }

  return (
    <View onLayout={keepToastsAbove} style={styles.bar}>
      {reading && (
        <View role="group" aria-label="Understood as" aria-live="polite" style={styles.chips}>
          <Understood
            reading={reading}
            onReject={(texts) => setDraft({ line, rejected: [...rejected, ...texts] })}
          />
          <Chip
            label="More…"
            about="options for this task"
            onPress={() => go.to('NewTask', { groupId: reading.groupId, lineOf: home })}
          />
        </View>
      )}
      <AddLine
        label="Add a task"
        placeholder="Add a task: “bins every Tue”"
        value={line}
        error={error}
        onChange={type}
        onAdd={() => reading && add(reading)}
      />
    </View>
  );
});

interface UnderstoodProps {
  reading: TaskReading;
  onReject: (texts: string[]) => void;
}

/** A chip for each thing that was read out of the line. A tap puts its words back into the title. */
function Understood({ reading: { groupId, details, phrases }, onReject }: UnderstoodProps): ReactNode {
  const styles = useStyles();
  const { view, personId } = useSession();
  const dates = useDates();
  const byType = groupBy(phrases, ({ type }) => type);
  const due = details.due ? wordDue(details.due, dates) : undefined;
  const names = wordPeople(view, groupId, details.assigneeIds, personId);
  const labels: Record<string, string | undefined> = {
    group: groupOf(view, groupId)?.data.name,
    people: `For ${names || 'anyone'}${details.assigneeIds.length > 1 && !details.takesTurns ? ' together' : ''}`,
    turns: byType.has('people') ? 'In turns' : `In turns: ${names}`,
    points: wordPoints(details.points),
    repeat: joined([wordSeries(details, dates), !byType.has('when') && `First: ${due}`]),
    when: due,
  };
  return [...byType].map(([type, within]) => (
    <ChipShape
      key={type}
      aria-label={`${labels[type]} (keep as plain words)`}
      onPress={() => onReject(within.map(({ text }) => text))}
      style={styles.understood}
    >
      <Text variant="detail" weight="semibold" color="accentText" style={styles.label}>
        {labels[type]}
      </Text>
      <Icon glyph={X} size={14} color="accentText" />
    </ChipShape>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  understood: { maxWidth: 288, borderColor: colors.softAccent, backgroundColor: colors.softAccent },
  label: { flexShrink: 1 },
}));
