import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';

export function ShoppingSwitch(state: { isOn: boolean; onChange: (isOn: boolean) => void }): ReactNode {
  return (
    <Card>
      <SwitchRow title="Shopping list" detail="Adds up quantities and sorts by type of store" {...state} />
    </Card>
  );
}
