import type { Refusal } from '../refusal';
import type { Command } from './command';
import { ErasedThread } from './erasedThreads';
import type { Kind } from './row';
import { defineSettleFile, type OnFileSettled, type SettleFile } from './settleFile';
import type { Reader } from './source';
import type { SpaceId } from './space';

/** A person reads those rows of a space that were born above the floor. */
export interface Grant {
  space: SpaceId;
  person: string;
  floor: number;
}

export interface Feature {
  kinds: readonly Kind[];
  commands: readonly Command[];
  /** Who reads what because of this home. Asked again whenever a `grantsAccess` row in it changes. */
  grants?(reader: Reader, home: string): Grant[];
  /** For a rule that waits for a file. Called in the commit that tells any row what became of one. */
  onFileSettled?: OnFileSettled;
}

/** All that the engine knows of the features. */
export interface Model {
  kinds: ReadonlyMap<string, Kind>;
  commands: ReadonlyMap<string, Command>;
  settleFile: SettleFile;
  grants(reader: Reader, home: string): Grant[];
}

export function defineModel(features: readonly Feature[]): Model {
  const kinds = byName([ErasedThread, ...features.flatMap((feature) => feature.kinds)]);
  const settleFile = defineSettleFile(
    kinds,
    features.flatMap((feature) => feature.onFileSettled ?? []),
  );
  return {
    kinds,
    commands: byName([settleFile, ...features.flatMap((feature) => feature.commands)]),
    settleFile,
    grants: (reader, home) => features.flatMap((feature) => feature.grants?.(reader, home) ?? []),
  };
}

export interface Work {
  command: Command;
  input: unknown;
}

/** The named command with its input parsed, or why it can't be run. */
export function readWork(
  model: Model,
  { name, input }: { name: string; input: unknown },
  from: 'device' | 'server',
): Work | Refusal {
  const command = model.commands.get(name);
  if (!command || (command.serverOnly && from !== 'server')) return 'unknown_command';
  const parsed = command.input.safeParse(input);
  return parsed.success ? { command, input: parsed.data } : 'invalid';
}

function byName<Item extends { name: string }>(items: Item[]): Map<string, Item> {
  const named = new Map(items.map((item) => [item.name, item]));
  if (named.size < items.length) throw new Error('Two kinds or two commands share a name');
  return named;
}
