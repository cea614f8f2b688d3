import type { GroupRow } from '@friends/core/groups/rows';
import type { Tool } from '@friends/core/groups/tools';
import type { Go } from '../../navigation/useGo';

/** How a tool without a tab shows on a group's Overview. A feature writes this in its `tile.ts`. */
export interface ToolTile {
  tool: Tool;
  /** A few words on how things stand, such as "7 to buy". */
  useSummary: (group: GroupRow) => string;
  open: (go: Go, groupId: string) => void;
}
