import { type ChildRow, myChildren } from '@friends/core/children/rows';
import { useLive } from '../../session/useLive';

export interface OfChild {
  child: ChildRow;
}

export function useChildren(): ChildRow[] {
  return useLive(({ view, personId }) => myChildren(view, personId), []);
}

/** Undefined unless I am its guardian. */
export function useChild(childId: string): ChildRow | undefined {
  return useChildren().find(({ id }) => id === childId);
}
