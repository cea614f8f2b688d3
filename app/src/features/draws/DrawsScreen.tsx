import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Section } from '../../ui/Section';
import { TOOLS } from '../groups/emblems';
import { ToolPage } from '../groups/ToolPage';
import { DrawList } from './DrawList';
import { useDraws } from './useDraws';

export function DrawsScreen({ route }: ScreenProps<'Draws'>): ReactNode {
  const { groupId } = route.params;
  const go = useGo();
  const draws = useDraws(groupId);

  const earlier = draws.filter(({ stage }) => stage === 'over');
  const start = <Button label="Start a draw" icon={Plus} onPress={() => go.to('NewDraw', { groupId })} />;
  return (
    <ToolPage tool="draws" groupId={groupId} title="Gift draws" footer={draws.length > 0 && start}>
      {draws.length === 0 && (
        <EmptyState
          emblems={[TOOLS.draws]}
          title="One gift each, in secret"
          body="Everyone draws a name that only they see. Children and people without the app can join in too."
        >
          {start}
        </EmptyState>
      )}
      <DrawList draws={draws.filter(({ stage }) => stage !== 'over')} />
      {earlier.length > 0 && (
        <Section title="Earlier">
          <DrawList draws={earlier} />
        </Section>
      )}
    </ToolPage>
  );
}
