import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { overPicture } from '../../../ui/overPicture';
import { themes, useTheme } from '../../../ui/theme';
import type { Timeline } from '../../../ui/useTimeline';

const WIDTH = 144;
const BOW = 'M72 40C60 8 30 4 32 24s24 16 40 16c16 0 38 4 40-16S84 8 72 40z';
const DOTS = [
  [30, 26],
  [46, 46],
  [30, 66],
  [114, 26],
  [98, 46],
  [114, 66],
];

/** It rattles, throws off its lid and sinks away. */
export function GiftBox({ at }: { at: Timeline }): ReactNode {
  const theme = useTheme();
  const paper = theme.colors.accent;
  const ribbon = (theme.scheme === 'dark' ? themes.light : theme).tint('amber').fill;
  const rattle = at([0, 0.06, 0.14, 0.22, 0.28], ['0deg', '-6deg', '6deg', '-5deg', '0deg']);
  const lid = {
    opacity: at([0.4, 0.55], [1, 0]),
    transform: [
      { translateX: at([0.28, 0.55], [0, 70]) },
      { translateY: at([0.28, 0.4, 0.55], [0, -50, -70]) },
      { rotate: at([0.28, 0.55], ['0deg', '35deg']) },
    ],
  };
  const box = { opacity: at([0.4, 0.56], [1, 0]), transform: [{ translateY: at([0.36, 0.6], [0, 60]) }] };
  return (
    <Animated.View aria-hidden style={{ transform: [{ rotate: rattle }] }}>
      <Animated.View style={[styles.lid, lid]}>
        <Svg width={WIDTH} height={68}>
          <Path d={BOW} fill={ribbon} stroke={paper} strokeWidth={7} strokeLinejoin="round" />
          <Rect x={4} y={38} width={136} height={30} rx={8} fill={paper} />
          <Rect x={60} y={38} width={24} height={30} fill={ribbon} />
        </Svg>
      </Animated.View>
      <Animated.View style={box}>
        <Svg width={WIDTH} height={86}>
          <Rect x={14} y={-12} width={116} height={98} rx={12} fill={paper} />
          <Rect x={60} width={24} height={86} fill={ribbon} />
          <Rect x={14} width={116} height={7} fill={overPicture.stage} opacity={0.18} />
          {DOTS.map(([x, y]) => (
            <Circle key={`${x} ${y}`} cx={x} cy={y} r={4} fill={ribbon} opacity={0.55} />
          ))}
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ lid: { zIndex: 1 } });
