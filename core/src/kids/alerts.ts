import { blockOf } from '../friends/rows';
import { personIn } from '../groups/views';
import type { NewsType } from '../notifications/wording';
import { pointsPath, scorePath } from '../paths';
import { homeOf } from '../sync/space';
import { Completion } from '../tasks/rows';
import { wordPoints } from '../tasks/words';
import { Purchase, Voucher } from './rows';

const rewardBought: NewsType = {
  // A child spends in the name of the guardian whose phone it holds.
  reachesActor: true,
  word(reader, { space, id }, me) {
    const voucher = reader.get(Voucher, space, id)?.data;
    if (!voucher || voucher.personId === me) return undefined;
    const { name } = personIn(reader, homeOf(space), voucher.personId);
    const body = `${name} spent ${wordPoints(voucher.cost)} on ${voucher.emoji} ${voucher.name}`;
    return { kind: 'tasks', tool: 'kids', topic: 'Rewards', body, path: pointsPath(homeOf(space)) };
  },
};

const rewardRefunded: NewsType = {
  word(reader, { space, id, actor }) {
    const { name } = personIn(reader, homeOf(space), actor);
    const purchase = reader.get(Purchase, space, id)?.data;
    if (purchase?.state !== 'refunded') return undefined;
    const body = `${name} gave you back ${wordPoints(purchase.cost)} for ${purchase.emoji} ${purchase.name}`;
    return { kind: 'tasks', tool: 'kids', topic: 'Rewards', body, path: pointsPath(homeOf(space)) };
  },
};

const taskReaction: NewsType = {
  word(reader, { space, id, actor }, me) {
    const groupId = homeOf(space);
    const [{ name }, block] = [personIn(reader, groupId, actor), blockOf(reader, me, actor)];
    const deed = reader.get(Completion, space, id)?.data;
    const emoji = deed?.reactions?.find(({ personId }) => personId === actor)?.emoji;
    if (!deed || !emoji || block) return undefined;
    const doer = personIn(reader, groupId, deed.doerId);
    const body = `${name} reacted ${emoji} to what ${doer.id === me ? 'you' : doer.name} did`;
    return { kind: 'reactions', tool: 'tasks', topic: deed.title, body, path: scorePath(groupId, doer.id) };
  },
};

export const kidsNews = { rewardBought, rewardRefunded, taskReaction };
