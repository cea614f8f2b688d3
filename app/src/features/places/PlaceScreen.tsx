import { placeIn } from '@friends/core/places/path';
import type { Place } from '@friends/core/places/place';
import { isSharedBy, shareTypedPlace, typedPlace } from '@friends/core/places/typed';
import { type ReactNode, useMemo } from 'react';
import { NotFoundScreen } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { HeroHeader } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SwitchRow } from '../../ui/SwitchRow';
import { AtPlace } from '../nearby/AtPlace';
import { useHasNearby } from '../nearby/useSharing';
import { Credit } from './Credit';
import { PLACE_EMBLEMS } from './emblems';
import { Tips } from './Tips';
import { FINDABLE_SWITCH } from './TypedName';
import { WayThere } from './WayThere';
import { describePlace } from './wording';

export function PlaceScreen({ route: { params } }: ScreenProps<'Place'>): ReactNode {
  const { personId } = useSession();
  const go = useGo();
  const place = useMemo(() => placeIn(params), [params]);
  const hasNearby = useHasNearby();

  if (!place) return <NotFoundScreen />;
  return (
    <Screen
      header={
        <HeroHeader
          hue={PLACE_EMBLEMS[place.category].hue}
          title={place.name}
          subtitle={describePlace(place) || 'Place'}
          onBack={go.back}
        />
      }
    >
      {hasNearby && <AtPlace place={place} />}
      <WayThere place={place} />
      {hasNearby && <Tips place={place} />}
      {place.id === typedPlace(personId, place.name).id && <Findable place={place} />}
      <Credit places={[place]} />
    </Screen>
  );
}

function Findable({ place: { id, name } }: { place: Place }): ReactNode {
  const run = useRun();
  const isOn = useLive(({ view, personId }) => isSharedBy(view, personId, id), [id]);
  return (
    <Card>
      <SwitchRow
        {...FINDABLE_SWITCH}
        isOn={isOn}
        onChange={(isShared) => run(shareTypedPlace, { name, isShared })}
      />
    </Card>
  );
}
