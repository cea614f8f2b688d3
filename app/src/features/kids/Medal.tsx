import type { Badge } from '@friends/core/kids/badges';
import Crown from 'lucide-react-native/icons/crown';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { radius, themedStyles, useTheme } from '../../ui/theme';
import type { Emblem } from '../../ui/Tile';

const EMBLEMS: Record<Badge['points'], Emblem> = {
  10: { icon: Star, hue: 'amber' },
  50: { icon: Trophy, hue: 'blue' },
  100: { icon: Crown, hue: 'violet' },
};

interface MedalProps {
  badge: Badge;
  size: number;
  isAhead?: boolean;
}

export function Medal({ badge, size, isAhead }: MedalProps): ReactNode {
  const styles = useStyles();
  const { icon, hue } = EMBLEMS[badge.points];
  const { fill, ink } = useTheme().tint(hue);
  return (
    <View
      role="img"
      aria-label={`${badge.name} badge${isAhead ? ', not yet earned' : ''}`}
      style={[
        styles.medal,
        { width: size, height: size, borderWidth: Math.ceil(size / 32) },
        isAhead ? styles.ahead : { backgroundColor: fill, borderColor: ink },
      ]}
    >
      <Icon glyph={icon} size={size * 0.54} color="muted" hue={isAhead ? undefined : hue} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  ahead: { borderStyle: 'dashed', borderColor: colors.muted, opacity: 0.7 },
}));
