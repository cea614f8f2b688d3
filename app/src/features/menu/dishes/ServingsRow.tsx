import { MAX_SERVINGS } from '@friends/core/menu/limits';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Stepper } from '../../../ui/Stepper';

interface ServingsRowProps {
  title: string;
  detail: string;
  value: number;
  onChange: (servings: number) => void;
}

export function ServingsRow({ title, detail, ...stepper }: ServingsRowProps): ReactNode {
  return (
    <Card>
      <Row
        title={title}
        detail={detail}
        controls={<Stepper of="servings" min={1} max={MAX_SERVINGS} {...stepper} />}
      />
    </Card>
  );
}
