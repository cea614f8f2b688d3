import { randomUUID } from 'node:crypto';
import { Tip } from '@friends/core/places/rows';
import { addTip, deleteTip, editTip } from '@friends/core/places/tips';
import { shareTypedPlace, typedPlace } from '@friends/core/places/typed';
import type { Move, Turn } from './Move';

function changePlaces({ device, random }: Turn): void {
  const { run } = device.session;
  const tipId = random.pick(device.view.all(Tip))?.id ?? randomUUID();
  const [name, text] = [`Spot ${random.below(3)}`, `Tip ${random.below(99)}`];
  random.pick([
    () => run(addTip, { tipId: randomUUID(), place: typedPlace(device.personId, name), text }),
    () => run(editTip, { tipId, text }),
    () => run(deleteTip, { tipId }),
    () => run(shareTypedPlace, { name, isShared: random.chance(0.7) }),
  ])?.();
}

export const placeMoves: Move[] = [[3, changePlaces]];
