import type { EventTime } from '@friends/core/events/time';
import { isLeft, type NoteLine } from '@friends/core/notes/lines';
import {
  asEvent,
  asItems,
  asTask,
  type Plan,
  plansFor,
  type UndatedEvent,
  withTime,
} from '@friends/core/notes/plans';
import { joined } from '@friends/core/words';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useDates } from '../../../session/useDates';
import type { Option } from '../../../ui/Choice';
import { useDialog } from '../../../ui/dialogs';
import { Tile } from '../../../ui/Tile';
import { useChoiceSheet, usePickerSheet } from '../../../ui/usePickerSheet';
import { TOOLS } from '../../groups/emblems';
import { wordList, wordPlan } from '../wording';
import type { Choices, Part } from './useChoices';
import { WhenForm } from './WhenForm';

type Offer = Plan | UndatedEvent | null;

function idOf(offer: Offer): string {
  if (offer?.tool === 'tasks') return `task/${offer.details.title}`;
  return offer?.tool === 'lists' ? offer.listId : (offer?.tool ?? 'notes');
}

/** The sheets that change what one line becomes, or all of them. */
export function usePlanSheets({ desk, whole, choose, chooseOnly }: Choices): {
  changeOne: (part: Part) => void;
  changeAll: () => void;
} {
  const show = useDialog();
  const showPicker = usePickerSheet();
  const showChoice = useChoiceSheet();
  const dates = useDates();

  function take(lines: readonly NoteLine[], offer: Offer): void {
    if (!offer || !('words' in offer)) return choose({ lines, plan: offer });
    showPicker({
      title: `When is “${offer.words.title}”?`,
      onPick: (time: EventTime) => choose({ lines, plan: withTime(offer, time) }),
      render: (pick) => <WhenForm onSave={pick} />,
    });
  }

  function optionOf(offer: Offer, index: number): Option<string> {
    const option = { value: idOf(offer), leading: <Tile emblem={TOOLS[offer?.tool ?? 'notes']} /> };
    if (!offer) return { ...option, label: 'Leave in the note' };
    if ('words' in offer) return { ...option, label: 'Event', detail: 'Pick a day' };
    const { kind, title, facts } = wordPlan(desk, offer, dates);
    const label = offer.tool === 'tasks' && index > 0 ? 'Task, as written' : kind;
    return { ...option, label, detail: joined([`“${title}”`, facts]) };
  }

  function changeOne({ lines, plan }: Part): void {
    const [line, second] = lines;
    if (!line || second) return changeAll();
    const offers = [...plansFor(desk, line), null];
    showChoice({
      title: line.text,
      label: 'Sort into',
      options: offers.map(optionOf),
      value: idOf(plan),
      onChange: (id) => take(lines, offers.find((offer) => idOf(offer) === id) ?? null),
    });
  }

  function changeAll(): void {
    const { hasTasks, hasCalendar, lists } = desk;
    const makeEach = (planOf: (line: NoteLine) => Plan | undefined): void =>
      chooseOnly(whole.filter(isLeft).map((line) => ({ lines: [line], plan: planOf(line) ?? null })));
    show({
      type: 'menu',
      title: 'Sort the whole note',
      actions: [
        hasTasks && {
          label: 'As one task',
          icon: TOOLS.tasks.icon,
          onPress: () => take(whole, asTask(desk, whole)),
        },
        hasCalendar && {
          label: 'As one event',
          icon: TOOLS.calendar.icon,
          onPress: () => take(whole, asEvent(desk, whole)),
        },
        hasTasks && {
          label: 'A task for each line',
          icon: TOOLS.tasks.icon,
          onPress: () => makeEach((line) => asTask(desk, [line])),
        },
        ...lists.map((list) => ({
          key: list.listId,
          label: `All on ${wordList(desk, list)}`,
          icon: TOOLS.lists.icon,
          onPress: () => makeEach((line) => asItems(list, line)),
        })),
        { label: 'As first suggested', icon: RotateCcw, onPress: () => chooseOnly([]) },
      ],
    });
  }

  return { changeOne, changeAll };
}
