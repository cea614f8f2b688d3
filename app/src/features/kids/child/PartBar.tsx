import Gift from 'lucide-react-native/icons/gift';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { column, radius, space, themedStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { TOOLS } from '../../groups/emblems';

const PARTS = [
  { label: 'Tasks', icon: TOOLS.tasks.icon },
  { label: 'Rewards', icon: Gift },
  { label: 'Badges', icon: Trophy },
] as const;
export type Part = (typeof PARTS)[number]['label'];

export function PartBar({ part, onChange }: { part: Part; onChange: (part: Part) => void }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {PARTS.map(({ label, icon }) => {
          const color = label === part ? 'onAccent' : 'muted';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={label === part}
              onPress={() => onChange(label)}
              style={[styles.tab, label === part && styles.shown]}
            >
              <Icon glyph={icon} size={28} color={color} />
              <Text weight="bold" color={color} maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tabs: {
    ...column,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
  tab: { flex: 1, minHeight: 62, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  shown: { backgroundColor: colors.accent },
}));
