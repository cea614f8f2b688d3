import { personIn, wordPerson } from '../groups/views';
import { PersonId } from '../ids';
import type { NewsType, Wording } from '../notifications/wording';
import { drawPath } from '../paths';
import { homeOf } from '../sync/space';
import { listed } from '../words';
import { mayOrganise } from './access';
import { hatOf, obstacleIn } from './hat';
import { mustLookAgain, participantsOf } from './participants';
import { DrawEntry, drawOf, type DrawRow, Slip } from './rows';

// An alert shows on a locked phone and passes through other companies, so none holds a name that was drawn.

const about = ({ space, id, data }: DrawRow, body: string): Wording => ({
  kind: 'draws',
  tool: 'draws',
  topic: data.title,
  body,
  path: drawPath(homeOf(space), id),
});

const addedToDraw: NewsType = {
  word(reader, { space, id, parent, actor }, me) {
    const groupId = homeOf(space);
    const [draw, entry] = [drawOf(reader, groupId, parent), reader.get(DrawEntry, space, id)];
    if (!draw || !entry) return undefined;
    const { personId } = entry.data;
    const whom = wordPerson(reader, groupId, personId, me);
    return about(draw, `${personIn(reader, groupId, actor).name} added ${whom} to the gift draw`);
  },
};

/** About a slip, so it reaches only those who read that. Its `part` is the giver. */
const newName: NewsType = {
  word(reader, { space, id, part }, me) {
    const groupId = homeOf(space);
    const [draw, slip] = [drawOf(reader, groupId, id), reader.get(Slip, space, id)?.data];
    if (!draw || !slip || slip.isUnwrapped) return undefined;
    const who = part === me ? 'you have' : `${personIn(reader, groupId, PersonId.parse(part)).name} has`;
    const what = slip.recipientId ? 'a new name to unwrap' : 'no name for now';
    return about(draw, `Someone dropped out, so ${who} ${what}`);
  },
};

/** Tells those who run a draw what a drop-out has left for them to do, if anything. */
const drawMended: NewsType = {
  word(reader, { space, id }, me) {
    const draw = drawOf(reader, homeOf(space), id);
    if (!draw || !mayOrganise(reader, draw, me)) return undefined;
    const seats = participantsOf(reader, draw).flatMap((each) => (mustLookAgain(each) ? each.name : []));
    const body = obstacleIn(hatOf(reader, draw))
      ? 'Someone dropped out, and now not everyone can get a name'
      : seats.length > 0 && `Someone dropped out. Ask ${listed(seats)} to open their link again`;
    // A tag of its own, or it would take the place of the organiser's alert about a new name.
    return body ? { ...about(draw, body), tag: `organise/${id}` } : undefined;
  },
};

export const drawNews = { addedToDraw, newName, drawMended };
