import { personIn } from '@friends/core/groups/views';
import { wordPoints } from '@friends/core/tasks/words';
import Camera from 'lucide-react-native/icons/camera';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLive } from '../../../session/useLive';
import { useDialog } from '../../../ui/dialogs';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { hueOf, radius, space, themedStyles, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { ChoreSheet } from './ChoreSheet';
import type { Chore } from './useFinish';

export const ChoreCard = memo(function ChoreCard(chore: Chore): ReactNode {
  const { groupId, task, title, points, series, returned } = chore.todo;
  const styles = useStyles();
  const show = useDialog();
  const hue = hueOf(task.id);
  const { fill, ink } = useTheme().tint(hue);
  const sentBack = useLive(
    ({ view }) => {
      if (!returned?.by) return returned && 'The photo got lost. Take a new one!';
      const { name } = personIn(view, groupId, returned.by);
      return returned.note
        ? `Nearly! ${name} says: “${returned.note}”`
        : `Nearly! ${name} says to try again.`;
    },
    [groupId, returned],
  );

  return (
    <Touchable
      onPress={() =>
        show({ type: 'custom', title, render: (close) => <ChoreSheet {...chore} close={close} /> })
      }
      style={[styles.card, { backgroundColor: fill }]}
    >
      <View style={styles.line}>
        <View style={[styles.ring, { borderColor: ink }]}>
          {series.needsProof && <Icon glyph={Camera} size={26} hue={hue} />}
        </View>
        <View style={styles.words}>
          <Text weight="bold" style={[styles.large, { color: ink }]}>
            {title}
          </Text>
          {series.needsProof && <Text style={{ color: ink }}>Show it with a photo</Text>}
        </View>
        {points > 0 && (
          <View role="img" aria-label={wordPoints(points)}>
            <Text weight="bold" style={[styles.large, { color: ink }]}>{`+${points}`}</Text>
          </View>
        )}
      </View>
      {sentBack ? (
        <Text variant="row" style={styles.note}>
          {sentBack}
        </Text>
      ) : null}
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.md, padding: space.gutter, borderRadius: radius.sheet },
  line: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: space.md },
  ring: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
  large: { fontSize: 22, lineHeight: 27 },
  note: { padding: space.md, borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
}));
