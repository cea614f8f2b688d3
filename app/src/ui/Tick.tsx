import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { radius, size, themedStyles } from './theme';
import { Touchable } from './Touchable';

/** The circle alone, for a row that is itself the checkbox. */
export function TickMark({ isTicked }: { isTicked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isTicked && styles.ticked]}>
      {isTicked && <Icon glyph={Check} size={16} color="surface" />}
    </View>
  );
}

interface TickProps {
  label: string;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
}

export function Tick({ label, isTicked, onChange }: TickProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      style={styles.target}
    >
      <TickMark isTicked={isTicked} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: {
    width: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  ticked: { borderColor: colors.good, backgroundColor: colors.good },
}));
