import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { radius, themedStyles } from './theme';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={isOn ? styles.thumbOn : styles.thumb}>
            {isOn && <Icon glyph={Check} size={14} color="good" />}
          </View>
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.muted,
    backgroundColor: colors.sunken,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.good, backgroundColor: colors.good },
  thumb: { width: 16, height: 16, margin: 4, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
