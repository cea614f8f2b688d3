import type { TaskEntry } from '@friends/core/agenda/taskSource';
import { todoOf } from '@friends/core/tasks/todo';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDates } from '../../session/useDates';
import { useLive } from '../../session/useLive';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { type EntryRowProps, useEntryRow } from '../agenda/useEntryRow';
import { TaskRow } from './TaskRow';

export function TaskEntryRow(props: EntryRowProps<TaskEntry>): ReactNode {
  return props.entry.isLater ? <LaterDate {...props} /> : <OpenDate {...props} />;
}

function OpenDate({ entry: { task }, day, showsGroup }: EntryRowProps<TaskEntry>): ReactNode {
  const dates = useDates();
  const todo = useLive(({ view }) => todoOf(view, task, dates), [dates, task]);
  return <TaskRow todo={todo} showsGroup={showsGroup} omits={day ? 'day' : undefined} />;
}

function LaterDate(props: EntryRowProps<TaskEntry>): ReactNode {
  const leading = (
    <View style={styles.inPlaceOfTick}>
      <Icon glyph={Repeat} color="muted" />
    </View>
  );
  return <Row {...useEntryRow(props, ['Repeating task'])} leading={leading} />;
}

const styles = StyleSheet.create({ inPlaceOfTick: { paddingHorizontal: space.xs } });
