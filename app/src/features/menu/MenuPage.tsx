import type { ComponentProps, ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import { useGo } from '../../navigation/useGo';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useGroupsWith } from '../groups/useGroups';

interface MenuPageProps extends Pick<ComponentProps<typeof Header>, 'title' | 'subtitle'> {
  groupId: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that is there only while its group shows the week menu. */
export function MenuPage({ groupId, title, subtitle, ...screen }: MenuPageProps): ReactNode {
  const go = useGo();
  const [group] = useGroupsWith('menu', groupId);
  if (!group) return <Missing what="page" groupId={groupId} tool="menu" />;
  return (
    <Screen
      {...screen}
      header={<Header title={title} subtitle={subtitle ?? group.data.name} onBack={go.back} />}
    />
  );
}
