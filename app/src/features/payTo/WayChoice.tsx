import type { Way, WayType } from '@friends/core/payTo/rows';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { space } from '../../ui/theme';
import { nameOfWay } from './ways';

interface WayChoiceProps {
  ways: readonly Way[];
  children: (chosen: Way) => ReactNode;
}

/** Shows one way at a time, under chips if there are several. */
export function WayChoice({ ways, children }: WayChoiceProps): ReactNode {
  const [picked, setPicked] = useState<WayType>();
  const chosen = ways.find(({ type }) => type === picked) ?? ways[0];
  return (
    <View style={styles.stack}>
      {ways.length > 1 && (
        <ChoiceChips
          label="Way to pay"
          options={ways.map((way) => ({ value: way.type, label: nameOfWay(way) }))}
          value={chosen?.type ?? null}
          onChange={setPicked}
        />
      )}
      {chosen && children(chosen)}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
