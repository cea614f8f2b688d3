import { DatePoll } from '@friends/core/datePolls/rows';
import { undecidedPolls } from '@friends/core/datePolls/views';
import type { CardType } from '../cards/CardType';
import { DatePollCard } from './DatePollCard';
import { DATE_POLL } from './emblem';
import { cardOf } from './useBallot';

export const datePollCard: CardType = {
  kind: DatePoll,
  tool: 'calendar',
  icon: DATE_POLL.icon,
  words: {
    name: 'Date poll',
    create: 'New date poll',
    fromMessage: 'Find a date',
    gone: 'This date poll was deleted',
  },
  Card: DatePollCard,
  choices: (reader, group) =>
    undecidedPolls(reader, group.id)
      .reverse()
      .map(({ id, data }) => ({ label: data.title, card: cardOf(id) })),
  openForm: (go, origin) => go.to('NewDatePoll', origin),
};
