import type { Explored } from '@friends/core/trips/explored';
import { geoNaturalEarth1, geoPath } from 'd3-geo';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { loading, useAnswer } from '../../session/useAnswer';
import { useTheme } from '../../ui/theme';
import { countriesIn } from '../map/atlas';
import { toLngLat } from '../map/camera';
import { countryOf } from './countries';

const [WIDTH, HEIGHT] = [1000, 480];
const FRAME = { width: '100%', aspectRatio: WIDTH / HEIGHT } as const;
const ANTARCTICA = '010';

// From Alaska to New Zealand, and from Greenland to Cape Horn.
const draw = geoPath(geoNaturalEarth1().rotate([-11, 0]).scale(192).translate([510, 280]).precision(0))
  .digits(0)
  .pointRadius(4);

let drawn: { id: unknown; outline: string | null }[] | undefined;

const loadOutlines = loading(async () => {
  const world = await import('world-atlas/countries-110m.json');
  return (drawn ??= countriesIn(world.default)
    .filter(({ id }) => id !== ANTARCTICA)
    .map((country) => ({ id: country.id, outline: draw(country) })));
});

/** Decoration: the counts stand beside it. */
export const WorldMap = memo(function WorldMap({ countries, cities }: Explored): ReactNode {
  const { colors } = useTheme();
  const { result } = useAnswer(loadOutlines);
  const visited = new Set<unknown>(countries.flatMap((code) => countryOf(code).outlineId ?? []));
  return (
    <View aria-hidden style={FRAME}>
      {result?.ok && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {[false, true].map((isVisited) => (
            <Path
              key={String(isVisited)}
              d={result.value
                .map(({ id, outline }) => (visited.has(id) === isVisited ? outline : ''))
                .join('')}
              fill={isVisited ? colors.accent : colors.line}
              stroke={colors.surface}
            />
          ))}
          <Path
            d={draw({ type: 'MultiPoint', coordinates: cities.map(({ point }) => toLngLat(point)) }) ?? ''}
            fill={colors.accent}
            stroke={colors.surface}
          />
        </Svg>
      )}
    </View>
  );
});
