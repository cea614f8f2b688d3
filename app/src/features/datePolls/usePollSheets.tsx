import { deleteDatePoll } from '@friends/core/datePolls/commands';
import type { DatePollRow } from '@friends/core/datePolls/rows';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { useDates } from '../../session/useDates';
import { useRun } from '../../session/useRun';
import { Card } from '../../ui/Card';
import { useDialog } from '../../ui/dialogs';
import { Chevron, Row } from '../../ui/Row';
import { DateTile } from '../../ui/Tile';
import { useShowInChat } from '../cards/useShowInChat';
import { wordTally } from './OfferRow';
import { OfferSheet } from './OfferSheet';
import { cardOf, type Offer, refOf, wordOffer } from './useBallot';

/** Those that this person has no use for are absent. */
interface PollSheets {
  showMenu?: () => void;
  showOffer: (offer: Offer) => void;
  askWhich?: () => void;
}

export function usePollSheets(poll: DatePollRow, offers: readonly Offer[], mayChange: boolean): PollSheets {
  const ref = refOf(poll);
  const go = useGo();
  const run = useRun();
  const show = useDialog();
  const dates = useDates();
  const ahead = offers
    .filter(({ hasPassed }) => !hasPassed)
    .sort((a, b) => Number(b.isBest) - Number(a.isBest));
  const actions = [
    useShowInChat(ref.groupId, cardOf(poll.id)),
    mayChange && { label: 'Edit poll', icon: Pencil, onPress: () => go.to('EditDatePoll', ref) },
    mayChange && { label: 'Delete poll', icon: Trash, isDestructive: true, onPress: askToDelete },
  ];

  function askToDelete(): void {
    show({
      type: 'confirm',
      title: 'Delete this poll?',
      body: 'It disappears for everyone, along with their answers. This can’t be undone.',
      action: { label: 'Delete', onPress: () => run(deleteDatePoll, ref) && go.back() },
    });
  }

  function showOffer({ key, when }: Offer): void {
    const render = (close: () => void): ReactNode => <OfferSheet poll={poll} timeKey={key} close={close} />;
    show({ type: 'custom', title: wordOffer(when, dates), render });
  }

  const listTimes = (): ReactNode => (
    <Card>
      {ahead.map((offer) => (
        <Row
          key={offer.key}
          title={wordOffer(offer.when, dates)}
          detail={`${offer.isBest ? 'Best · ' : ''}${wordTally(offer)}`}
          leading={<DateTile {...dates.tile(offer.when.startsAt)} />}
          trailing={<Chevron />}
          onPress={() => showOffer(offer)}
        />
      ))}
    </Card>
  );

  return {
    showOffer,
    showMenu: actions.some(Boolean)
      ? () => show({ type: 'menu', title: poll.data.title, actions })
      : undefined,
    askWhich:
      mayChange && ahead.length > 0
        ? () => show({ type: 'custom', title: 'Which time?', render: listTimes })
        : undefined,
  };
}
