import type { Tool } from '@friends/core/groups/tools';
import type { ComponentType } from 'react';
import { GroupPhotos } from '../albums/GroupPhotos';
import { GroupChats } from '../chat/GroupChats';
import { GroupCalendar } from '../agenda/GroupCalendar';
import { GroupTasks } from '../tasks/GroupTasks';
import type { OfGroup } from './useGroups';

interface ToolTab {
  tool: Tool;
  /** Its part of the address. */
  path: string;
  Content: ComponentType<OfGroup>;
  holdsList?: boolean;
}

/** The group page's tabs after Overview. The other tools are tiles on Overview. */
export const TOOL_TABS: readonly ToolTab[] = [
  { tool: 'chat', path: 'chats', Content: GroupChats },
  { tool: 'calendar', path: 'calendar', Content: GroupCalendar },
  { tool: 'tasks', path: 'tasks', Content: GroupTasks, holdsList: true },
  { tool: 'photos', path: 'photos', Content: GroupPhotos, holdsList: true },
];
