import { joinDraw } from '@friends/core/draws/joining';
import { hasNameToUnwrap } from '@friends/core/draws/views';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useSession } from '../../session/contexts';
import { useDates } from '../../session/useDates';
import { useRun } from '../../session/useRun';
import { AvatarStack } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { CardFrame, CardHead } from '../cards/CardFrame';
import type { CardProps } from '../cards/CardType';
import { TOOLS } from '../groups/emblems';
import { useDraw } from './useDraws';
import { wordNames, wordStage, wordTerms } from './wording';

/** It never shows a name that was drawn, since a chat is read over shoulders. */
export function DrawCard({ group, card, onLongPress }: CardProps): ReactNode {
  const ref = { groupId: group.id, drawId: card.id };
  const { personId } = useSession();
  const go = useGo();
  const run = useRun();
  const dates = useDates();
  const shown = useDraw(ref);
  if (!shown) return null;
  const { draw, stage, day, participants, me } = shown;
  const open = (): void => go.to('Draw', ref);
  return (
    <CardFrame label={`Gift draw: ${draw.data.title}`}>
      <CardHead
        tile={<Tile emblem={TOOLS.draws} />}
        title={draw.data.title}
        detail={wordTerms(day, draw.data.budget, dates) || 'Gift draw'}
        onPress={open}
        onLongPress={onLongPress}
      />
      <View style={styles.body}>
        <View style={styles.people}>
          {participants.length > 0 && <AvatarStack people={participants} label={wordNames(participants)} />}
          <Text variant="detail" color="muted" style={styles.stage}>
            {stage === 'open' && me ? 'You’re in · Not drawn yet' : wordStage(shown)}
          </Text>
        </View>
        {stage === 'open' && !me && (
          <Button label="Join the draw" onPress={() => run(joinDraw, { ...ref, people: [personId] })} />
        )}
        {hasNameToUnwrap(shown) && <Button label="Go and unwrap it" onPress={open} />}
      </View>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  people: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stage: { flex: 1 },
});
