import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { TOOLS } from '../groups/emblems';

export function NoMessages({ children }: { children?: ReactNode }): ReactNode {
  return (
    <EmptyState
      emblems={[TOOLS.chat]}
      title="No messages yet"
      body="What you write here goes to everyone in the group."
    >
      {children}
    </EmptyState>
  );
}
