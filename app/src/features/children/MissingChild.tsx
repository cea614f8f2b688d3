import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';

export function MissingChild(): ReactNode {
  return <Missing what="profile" why="It was handed over or deleted, or you aren’t one of its guardians." />;
}
