import { type Place, PlaceName } from '@friends/core/places/place';
import { isSharedBy, shareTypedPlace, typedPlace } from '@friends/core/places/typed';
import { WebAddress } from '@friends/core/text';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../session/contexts';
import { useLive } from '../../session/useLive';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { Tile } from '../../ui/Tile';

export const FINDABLE_SWITCH = {
  title: 'Friends and groups can find it',
  detail: 'Only the name, never where you are',
};

interface TypedNameProps {
  text: string;
  onPick: (place: Place) => void;
}

/** Takes what was typed as the place. */
export function TypedName({ text, onPick }: TypedNameProps): ReactNode {
  const { personId } = useSession();
  const run = useRun();
  const name = PlaceName.safeParse(text).data ?? '';
  const place = typedPlace(personId, name);
  const wasShared = useLive(({ view }) => isSharedBy(view, personId, place.id), [personId, place.id]);
  const [isShared = wasShared, setIsShared] = useState<boolean>();
  // A link to a call lets in whoever has it.
  const isLink = WebAddress.safeParse(name).success;

  function pick(): void {
    if (isShared !== wasShared && !isLink) run(shareTypedPlace, { name, isShared });
    onPick(place);
  }

  if (!name) return null;
  return (
    <Card>
      <Row
        title={`Use “${name}”`}
        color="accentText"
        leading={<Tile emblem={{ icon: PenLine, hue: 'coral' }} />}
        onPress={pick}
      />
      {!isLink && <SwitchRow {...FINDABLE_SWITCH} isOn={isShared} onChange={setIsShared} />}
    </Card>
  );
}
