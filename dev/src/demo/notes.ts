import { keepNote } from '@friends/core/notes/commands';
import { jot } from '../harness/notes';
import type { Circle } from './groups';

export async function seedNotes({ ana, bo, cleo, dev, flat }: Circle): Promise<void> {
  const wifi = await jot(dev, flat, 'Wi-Fi: Canal house\nPassword: heron-on-the-roof');
  await dev.act(keepNote, { ...wifi, isKept: true });
  await jot(cleo, flat, 'Ask Dev to bleed the radiators by Sunday');
  await jot(
    bo,
    flat,
    'Dishwasher tablets\n2 kg onions\nDescale the kettle every month @Cleo\nParents’ evening Thursday at 7pm',
  );
  await jot(ana, ana.personId, 'Renew passport\nStamps');
}
