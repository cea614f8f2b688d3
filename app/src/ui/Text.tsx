import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type Color, font, typography, useTheme } from './theme';

// In a browser, a text that fills a row would never get narrower than its longest word.
const MAY_SHRINK = { minWidth: 0 };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof font;
  color?: Color;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        StyleSheet.flatten(style)?.flex === 1 && MAY_SHRINK,
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: font[weight] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function Heading({ level, ...rest }: TextProps & { level: 1 | 2 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={level === 1 ? 'title' : 'section'} {...rest} />;
}
