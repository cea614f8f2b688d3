import type { Area, ZoneName } from '@friends/core/nearby/rows';
import { METRES_PER_DEGREE, type Point } from '@friends/core/places/geo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../session/contexts';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { ChoicePills } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { radius as corners } from '../../ui/theme';
import { wordDistance } from '../../wording/distances';
import { MapView } from '../map/MapView';
import { IconPin } from '../map/pins';
import { usePlacePicker } from '../places/PlacePicker';
import { useMyPosition } from './useMyPosition';
import { SITUATIONS } from './wording';

const RADII = [200, 500, 1000] as const;

interface AreaFieldProps {
  zone: ZoneName;
  value: Area | undefined;
  onChange: (area: Area) => void;
}

const topAndBottomOf = ({ centre, radius }: Area): Point[] =>
  [-radius, radius].map((metres) => ({ ...centre, lat: centre.lat + metres / METRES_PER_DEGREE }));

export function AreaField({ zone, value, onChange }: AreaFieldProps): ReactNode {
  const { region } = useDevice().locale;
  const { point: myPoint, devicePoint, permission, ask } = useMyPosition();
  const pickPlace = usePlacePicker();
  const [jumps, setJumps] = useState(0);
  const { label, icon } = SITUATIONS[zone];
  const moveTo = (centre: Point): void => onChange({ centre, radius: value?.radius ?? RADII[0] });

  function jumpTo(point: Point): void {
    moveTo(point);
    setJumps(jumps + 1);
  }

  return (
    <>
      <Field label="Tap the map to mark it">
        <MapView
          label={`Map of your ${zone} zone`}
          focus={value ? topAndBottomOf(value) : myPoint ? [myPoint] : []}
          focusKey={jumps}
          markers={value && [{ id: zone, point: value.centre, label, children: <IconPin glyph={icon} /> }]}
          circles={value && [{ centre: value.centre, metres: value.radius }]}
          onPress={moveTo}
          style={styles.map}
        />
        <ChipRow>
          {devicePoint && (
            <Chip label="Where I am now" icon={LocateFixed} onPress={() => jumpTo(devicePoint)} />
          )}
          {permission === 'unasked' && <Chip label="Find me" icon={LocateFixed} onPress={() => void ask()} />}
          <Chip
            label="Search"
            icon={Search}
            onPress={() =>
              pickPlace({
                title: `Near ${zone}`,
                needsPoint: true,
                onPick: ({ point }) => point && jumpTo(point),
              })
            }
          />
        </ChipRow>
      </Field>
      {value && (
        <Field label="Reach">
          <ChoicePills
            label="Reach"
            options={RADII.map((metres) => ({ value: String(metres), label: wordDistance(metres, region) }))}
            value={String(value.radius)}
            onChange={(metres) => onChange({ ...value, radius: Number(metres) })}
          />
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: corners.card },
});
