import { wordMoney } from '@friends/core/money/words';
import { wordEntries } from '@friends/core/splitwise/activity';
import type { NamedColumn } from '@friends/core/splitwise/commands';
import type { Line } from '@friends/core/splitwise/rows';
import { joined, listed } from '@friends/core/words';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { ListSection } from '../../ui/ListSection';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { CATEGORIES, PAYMENT } from '../expenses/categories';

interface LinesProps {
  title: string;
  lines: readonly (Line & { twin?: string })[];
  columns: readonly NamedColumn[];
}

/** Rows of the file, under the names that it gives. */
export function Lines({ title, lines, columns }: LinesProps): ReactNode {
  const dates = useDates();

  function rowOf(line: LinesProps['lines'][number]): ReactNode {
    const side = (sign: number): string =>
      listed(columns.flatMap(({ name }, index) => (Math.sign(line.nets[index] ?? 0) === sign ? name : [])));
    const isPayment = line.category === 'payment';
    const details = [
      dates.dateAs('dateWithYear', line.date),
      (isPayment || !side(1) ? '' : `${side(1)} paid `) + wordMoney(line),
      line.twin && `here as “${line.twin}”`,
      line.replaces && 'replaces its earlier version',
    ];
    return (
      <Row
        key={line.id}
        title={isPayment ? `${side(1)} paid ${side(-1)}` : line.what}
        detail={joined(details)}
        maxLines={3}
        leading={<Tile emblem={line.category === 'payment' ? PAYMENT : CATEGORIES[line.category]} />}
      />
    );
  }

  return (
    <ListSection title={title} note={wordEntries(lines.length)} items={lines}>
      {rowOf}
    </ListSection>
  );
}
