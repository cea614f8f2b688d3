import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { TOOLS } from '../groups/emblems';

interface NoMessagesProps {
  /** In a chat with one person. */
  otherName?: string;
  children?: ReactNode;
}

export function NoMessages({ otherName, children }: NoMessagesProps): ReactNode {
  return (
    <EmptyState
      emblems={[TOOLS.chat]}
      title="No messages yet"
      body={`What you write here goes ${otherName ? `only to ${otherName}` : 'to everyone in the group'}.`}
    >
      {children}
    </EmptyState>
  );
}
