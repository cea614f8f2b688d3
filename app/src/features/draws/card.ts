import { isDrawOver } from '@friends/core/draws/occasion';
import { Draw } from '@friends/core/draws/rows';
import { drawsIn } from '@friends/core/draws/views';
import type { CardType } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { DrawCard } from './DrawCard';
import { cardOf } from './useDraws';

export const drawCard: CardType = {
  kind: Draw,
  tool: 'draws',
  icon: TOOLS.draws.icon,
  words: { name: 'Gift draw', create: 'New gift draw', gone: 'This gift draw was deleted' },
  Card: DrawCard,
  choices: (reader, group, { now }) =>
    drawsIn(reader, group.id)
      .filter((draw) => !isDrawOver(reader, draw, now))
      .map(({ id, data }) => ({ label: data.title, card: cardOf(id) })),
  openForm: (go, origin) => go.to('NewDraw', origin),
};
