import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ShowMore } from '../../ui/ShowMore';
import { Tile } from '../../ui/Tile';
import { useExposure } from './useExposure';
import { wordSighting } from './wording';

export function WhoSeesMe(): ReactNode {
  const { icon, headline, detail, viewers } = useExposure();
  return (
    <ShowMore items={viewers ?? []}>
      {(shown) => (
        <Card>
          <Row
            title={headline}
            detail={detail}
            leading={<Tile emblem={{ icon, hue: viewers ? 'blue' : 'amber' }} />}
          />
          {shown.map(({ person, sighting }) => (
            <Row
              key={person.id}
              title={person.name}
              detail={wordSighting(sighting)}
              leading={<Avatar person={person} />}
            />
          ))}
        </Card>
      )}
    </ShowMore>
  );
}
