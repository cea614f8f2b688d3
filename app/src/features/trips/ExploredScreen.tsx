import { groupBy } from '@friends/core/collections';
import { refOf } from '@friends/core/trips/rows';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Card } from '../../ui/Card';
import { useDialog } from '../../ui/dialogs';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { ListSection } from '../../ui/ListSection';
import { Chevron, Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { TOOLS } from '../groups/emblems';
import { countryOf } from './countries';
import { useExplored } from './ExploredLink';
import { useHomeName, useTripsOf } from './useTrips';
import { wordExplored } from './wording';
import { WorldMap } from './WorldMap';

export function ExploredScreen({ route }: ScreenProps<'Explored'>): ReactNode {
  const { personId } = route.params;
  const go = useGo();
  const show = useDialog();
  const trips = useTripsOf(personId);
  const explored = useExplored(trips);
  const cities = groupBy(explored.cities, ({ country }) => country);
  const countries = explored.countries
    .map((code) => ({ code, name: countryOf(code).name }))
    .sort((a, b) => a.name.localeCompare(b.name));

  function openTripTo(code: string, title: string): void {
    const actions = trips
      .filter(({ data }) => data.visits.some(({ country }) => country === code))
      .map((trip) => ({ key: trip.id, label: trip.data.title, onPress: () => go.to('Trip', refOf(trip)) }));
    if (actions.length > 1) show({ type: 'menu', title, actions });
    else actions[0]?.onPress();
  }

  return (
    <Screen header={<Header title="Explored" subtitle={useHomeName(personId)} onBack={go.back} />}>
      <Card padded>
        <WorldMap {...explored} />
      </Card>
      <ListSection title={wordExplored(explored)} items={countries}>
        {({ code, name }) => (
          <Row
            key={code}
            title={name}
            detail={cities
              .get(code)
              ?.map(({ city }) => city)
              .join(', ')}
            trailing={<Chevron />}
            onPress={() => openTripTo(code, name)}
          />
        )}
      </ListSection>
      {countries.length === 0 && (
        <EmptyState
          emblems={[TOOLS.trip]}
          title="Nowhere yet"
          body="Each stop on a trip colours its country in."
        />
      )}
    </Screen>
  );
}
