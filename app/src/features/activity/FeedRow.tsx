import type { FeedLine } from '@friends/core/activity/feed';
import { groupPath } from '@friends/core/paths';
import type { ReactNode } from 'react';
import { useGo } from '../../navigation/useGo';
import { Avatar } from '../../ui/Avatar';
import { Chevron, Row } from '../../ui/Row';

/** A line about the group itself has nothing further to open. */
export function FeedRow({ line, detail }: { line: FeedLine; detail: string }): ReactNode {
  const go = useGo();
  const opens = line.path !== groupPath(line.group.id);
  return (
    <Row
      title={line.sentence}
      detail={detail}
      maxLines={3}
      leading={<Avatar person={line.person} />}
      trailing={opens && <Chevron />}
      onPress={opens ? () => go.toPath(line.path) : undefined}
    />
  );
}
