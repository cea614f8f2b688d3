import type { ReactNode } from 'react';
import { Tile } from '../../ui/Tile';
import { Picture } from '../media/Picture';
import { PURPOSES } from './emblems';
import type { OfGroup } from './useGroups';

/** The group's cover, or else the emblem of its purpose. */
export function GroupTile({ group: { data }, size }: OfGroup & { size?: number }): ReactNode {
  return (
    <Tile emblem={PURPOSES[data.purpose]} size={size}>
      {data.cover && <Picture attachment={data.cover} version="thumb" isQuiet />}
    </Tile>
  );
}
