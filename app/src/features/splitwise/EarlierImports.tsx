import { groupBy } from '@friends/core/collections';
import { Expense } from '@friends/core/expenses/rows';
import type { InGroup } from '@friends/core/groups/access';
import { wordEntries } from '@friends/core/splitwise/activity';
import { countEntries, importsOf } from '@friends/core/splitwise/rows';
import { mayUndo } from '@friends/core/splitwise/undo';
import { mainSpace } from '@friends/core/sync/space';
import type { ReactNode } from 'react';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Chip } from '../../ui/Chip';
import { useDialog } from '../../ui/dialogs';
import { ListSection } from '../../ui/ListSection';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';
import { useLedgerPeople, useNameOf } from '../expenses/useLedger';
import { IMPORT } from './emblem';
import { useUndoImport } from './useUndoImport';

export function EarlierImports({ groupId }: InGroup): ReactNode {
  const dates = useDates();
  const show = useDialog();
  const undo = useUndoImport();
  const nameOf = useNameOf(useLedgerPeople(groupId));
  const imports = useLive(
    ({ view, personId }) => {
      const entries = groupBy(view.list(Expense, mainSpace(groupId)), ({ data }) => data.importId);
      return importsOf(view, groupId).map((row) => ({
        ...row,
        size: wordEntries(countEntries(entries.get(row.id) ?? [])),
        isMineToUndo: mayUndo(view, row, personId),
      }));
    },
    [groupId],
  );

  const askToUndo = (importId: string, size: string): void =>
    show({
      type: 'confirm',
      title: 'Undo this import?',
      body: `This takes its ${size} out of everyone’s balances. Only importing the file again brings that back.`,
      action: { label: 'Undo import', onPress: () => undo({ groupId, importId }) },
    });

  return (
    <ListSection title="Earlier imports" items={imports}>
      {({ id, data, pending, size, isMineToUndo }) => (
        <Row
          key={id}
          title={size}
          detail={`By ${nameOf(data.by)} · ${pending ? 'Pending' : dates.span(data.at)}`}
          leading={<Tile emblem={IMPORT} />}
          controls={
            isMineToUndo && (
              <Chip label="Undo" about={`the import of ${size}`} onPress={() => askToUndo(id, size)} />
            )
          }
        />
      )}
    </ListSection>
  );
}
