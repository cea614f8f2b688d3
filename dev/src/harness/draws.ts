import { randomUUID } from 'node:crypto';
import type { OfDraw } from '@friends/core/draws/access';
import { createDraw } from '@friends/core/draws/commands';
import type { DrawDetails } from '@friends/core/draws/rows';
import type { Device } from './Device';

export const MIDWINTER: DrawDetails = { title: 'Midwinter', description: '', budget: null, occasion: null };

export async function makeDraw(
  organiser: Device,
  groupId: string,
  people: string[],
  details: Partial<DrawDetails> = {},
): Promise<OfDraw> {
  const draw = { groupId, drawId: randomUUID() };
  await organiser.act(createDraw, { ...draw, details: { ...MIDWINTER, ...details }, people });
  return draw;
}
