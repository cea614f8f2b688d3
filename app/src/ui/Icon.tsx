import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { type Color, type Hue, useTheme } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: Color;
  /** For an icon on that hue's fill. */
  hue?: Hue;
}

/** Decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  color = 'text',
  hue,
}: IconProps): ReactNode {
  const { colors, tint } = useTheme();
  return (
    <View aria-hidden>
      <Drawing size={size} color={hue ? tint(hue).ink : colors[color]} />
    </View>
  );
});
