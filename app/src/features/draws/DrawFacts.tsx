import type { DrawDetails } from '@friends/core/draws/rows';
import { wordAmount } from '@friends/core/money/words';
import { toInstant } from '@friends/core/time/localTime';
import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDates } from '../../session/useDates';
import type { Action } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chevron, Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { DateTile, Tile } from '../../ui/Tile';
import { MessageText } from '../chat/messages/MessageText';
import { TOOLS } from '../groups/emblems';

interface DrawFactsProps extends Pick<DrawDetails, 'budget' | 'description'> {
  day: string | undefined;
  /** Opens the linked event. */
  event?: Action;
  /** More rows. */
  children?: ReactNode;
}

export function DrawFacts({ day, event, budget, description, children }: DrawFactsProps): ReactNode {
  const dates = useDates();
  if (!day && !budget && !description && Children.toArray(children).length === 0) return null;
  return (
    <Card>
      {day !== undefined && (
        <Row
          title={dates.date(day)}
          detail={event ? `Gifts are given at ${event.label}` : 'Gifts are given'}
          leading={<DateTile {...dates.tile(toInstant(day, dates.zone))} />}
          trailing={event && <Chevron />}
          onPress={event?.onPress}
        />
      )}
      {budget && (
        <Row
          title={wordAmount(budget.amount, budget.currency)}
          detail="Budget for each gift"
          leading={<Tile emblem={TOOLS.expenses} />}
        />
      )}
      {children}
      {description !== '' && <MessageText text={description} ink="text" style={styles.description} />}
    </Card>
  );
}

const styles = StyleSheet.create({ description: { padding: space.gutter, userSelect: 'text' } });
