import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Tile } from '../../ui/Tile';
import { TileCard, TileGrid } from '../../ui/TileCard';
import { drawsTile } from '../draws/tile';
import { expensesTile } from '../expenses/tile';
import { kidsTile } from '../kids/tile';
import { listsTile } from '../lists/tile';
import { menuTile } from '../menu/tile';
import { notesTile } from '../notes/tile';
import { tripsTile } from '../trips/tile';
import { TOOLS } from './emblems';
import type { ToolTile } from './ToolTile';
import { type OfGroup, useTools } from './useGroups';

const TILES: readonly ToolTile[] = [
  listsTile,
  expensesTile,
  kidsTile,
  menuTile,
  notesTile,
  tripsTile,
  drawsTile,
];

export function ToolTiles({ group }: OfGroup): ReactNode {
  const tools = useTools(group);
  const shown = TILES.filter(({ tool }) => tools.includes(tool));
  if (shown.length === 0) return null;
  return (
    <TileGrid>
      {shown.map((tile) => (
        <ToolCard key={tile.tool} group={group} {...tile} />
      ))}
    </TileGrid>
  );
}

function ToolCard({ group, tool, useSummary, open }: OfGroup & ToolTile): ReactNode {
  const go = useGo();
  return (
    <TileCard title={TOOLS[tool].label} detail={useSummary(group)} onPress={() => open(go, group.id)}>
      <Tile emblem={TOOLS[tool]} />
    </TileCard>
  );
}
