import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import { useGo } from '../../navigation/useGo';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useGroupsWith } from '../groups/useGroups';

interface ExpensesPageProps {
  groupId: string;
  title: string;
  children: ReactNode;
}

/** A screen that is there only while its group shows expenses. */
export function ExpensesPage({ groupId, title, children }: ExpensesPageProps): ReactNode {
  const go = useGo();
  const [group] = useGroupsWith('expenses', groupId);
  if (!group) return <Missing what="page" groupId={groupId} tool="expenses" />;
  return (
    <Screen header={<Header title={title} subtitle={group.data.name} onBack={go.back} />}>{children}</Screen>
  );
}
