import { isNudgedLately, NUDGE_PAUSE_MS } from '@friends/core/events/answers';
import type { Person } from '@friends/core/people/person';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { Chip } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface NudgeProps {
  silent: readonly Person[];
  nudgedAt: number | undefined;
  onNudge: () => void;
}

/** For an event or a date poll. Nothing unless there is someone whom it would reach. */
export function Nudge({ silent, nudgedAt = 0, onNudge }: NudgeProps): ReactNode {
  const { personId } = useSession();
  const dates = useDates();
  if (silent.every(({ id, type }) => id === personId || type === 'placeholder')) return null;
  return (
    <View aria-live="polite" style={styles.nudge}>
      {isNudgedLately(nudgedAt, dates.now) ? (
        <Text variant="detail" color="muted">
          {`Nudged at ${dates.time(nudgedAt)}. You can again from ${dates.time(nudgedAt + NUDGE_PAUSE_MS)}.`}
        </Text>
      ) : (
        <Chip label="Nudge those who haven’t answered" icon={BellRing} onPress={onNudge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ nudge: { alignItems: 'flex-start', marginTop: space.sm } });
