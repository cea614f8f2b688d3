import type { Tool } from '@friends/core/groups/tools';
import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import { useGo } from '../../navigation/useGo';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useGroupsWith } from './useGroups';

interface ToolPageProps {
  tool: Tool;
  groupId: string;
  title: string;
  /** In place of the group's name. */
  subtitle?: string;
  footer?: ReactNode;
  holdsList?: boolean;
  children: ReactNode;
}

/** A screen that is there only while its group shows the tool. */
export function ToolPage({ tool, groupId, title, subtitle, ...screen }: ToolPageProps): ReactNode {
  const go = useGo();
  const [group] = useGroupsWith(tool, groupId);
  if (!group) return <Missing what="page" groupId={groupId} tool={tool} />;
  return (
    <Screen
      {...screen}
      header={<Header title={title} subtitle={subtitle ?? group.data.name} onBack={go.back} />}
    />
  );
}
