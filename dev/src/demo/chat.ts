import { say } from '../harness/circle';
import type { Device } from '../harness/Device';
import type { Circle } from './groups';

export async function seedChat({ ana, bo, cleo, dev, eli, flat, oldFriends, lisbon }: Circle): Promise<void> {
  const lines: [groupId: string, Device, string][] = [
    [lisbon, cleo, 'Found a place in Alfama with a roof terrace'],
    [lisbon, eli, 'How many stairs?'],
    [lisbon, cleo, 'All of them'],
    [lisbon, ana, 'Book it, I’ll carry the bags'],
    [flat, ana, 'The boiler is making that noise again'],
    [flat, bo, 'I rang the plumber. Can someone be in when he comes?'],
    [flat, dev, 'I’m working from home, so yes'],
    [flat, cleo, 'Hero. Also, who wants to go bouldering? It’s in the calendar'],
    [oldFriends, bo, 'Tacos at mine tomorrow! 🌮'],
    [oldFriends, dev, 'Finally'],
    [oldFriends, bo, 'Who is passing a shop? We still need limes and coriander'],
    [oldFriends, ana, 'I’ll get the limes'],
    [oldFriends, cleo, 'I’ll bring dessert'],
  ];
  for (const [groupId, author, text] of lines) await say(author, groupId, text);
}
