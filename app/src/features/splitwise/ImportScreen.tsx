import type { ReactNode } from 'react';
import { Missing } from '../../navigation/Missing';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/Field';
import { ToolPage } from '../groups/ToolPage';
import { useGroupsWith } from '../groups/useGroups';
import { EarlierImports } from './EarlierImports';
import { IMPORT } from './emblem';
import { Preview } from './Preview';
import { useChosenFile } from './useChosenFile';

export function ImportScreen({ route }: ScreenProps<'ImportExpenses'>): ReactNode {
  const { groupId } = route.params;
  const [group] = useGroupsWith('expenses', groupId);
  const { file, isReading, choose, forget } = useChosenFile();
  if (!group) return <Missing what="page" groupId={groupId} tool="expenses" />;
  if (file && 'lines' in file) return <Preview groupId={groupId} file={file} onBack={forget} />;
  return (
    <ToolPage tool="expenses" groupId={groupId} title="Import from Splitwise">
      <EmptyState
        emblems={[IMPORT]}
        title="Bring your history along"
        body="In Splitwise, open the group and export it as a spreadsheet. Choose that CSV file here, or one that this app made. You see what it holds before anything is added."
      >
        <ErrorText error={file?.error} />
        <Button label={file ? 'Choose another file' : 'Choose a file'} isBusy={isReading} onPress={choose} />
      </EmptyState>
      <EarlierImports groupId={groupId} />
    </ToolPage>
  );
}
