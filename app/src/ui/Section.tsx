import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from './Button';
import { Heading, Text } from './Text';
import { size, space } from './theme';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  note?: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, note, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.head}>
        <Heading level={2} style={styles.title}>
          {title}
        </Heading>
        {note ? (
          <Text variant="detail" color="muted" style={styles.note}>
            {note}
          </Text>
        ) : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text weight="semibold" color="accentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as its action's target, which borrows from the gap above.
  head: {
    minHeight: size.target,
    marginTop: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  note: { flexShrink: 1 },
  action: { minHeight: size.target, minWidth: size.target, alignItems: 'flex-end', justifyContent: 'center' },
});
