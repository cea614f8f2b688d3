import Calendar from 'lucide-react-native/icons/calendar';
import Columns3 from 'lucide-react-native/icons/columns-3';
import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRemembered } from '../../session/useRemembered';
import { Icon } from '../../ui/Icon';
import { radius, size, themedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const LAYOUTS = [
  { value: 'list', label: 'List', icon: List },
  { value: 'board', label: 'Board', icon: Columns3 },
  { value: 'calendar', label: 'Calendar', icon: Calendar },
] as const;
export type Layout = (typeof LAYOUTS)[number]['value'];

/** The device remembers one for each `place`. */
export function useLayout(place: string): [Layout, (layout: Layout) => void] {
  const [layout = 'list', choose] = useRemembered<Layout>(`tasks/${place}`, LAYOUTS);
  return [layout, choose];
}

export function LayoutSwitch({ place }: { place: string }): ReactNode {
  const styles = useStyles();
  const [layout, choose] = useLayout(place);
  return (
    <View role="radiogroup" aria-label="Show tasks as" style={styles.switch}>
      <View style={styles.track} />
      {LAYOUTS.map(({ value, label, icon }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === layout}
          onPress={() => choose(value)}
          style={styles.target}
        >
          <View style={[styles.thumb, value === layout && styles.chosen]}>
            <Icon glyph={icon} size={18} color={value === layout ? 'background' : 'muted'} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  switch: { flexDirection: 'row' },
  // As low as the chips beside it, within targets of full height.
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  target: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  thumb: { paddingHorizontal: 9, paddingVertical: 5, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.text },
}));
