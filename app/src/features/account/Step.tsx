import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function Step({
  title,
  body,
  children,
}: {
  title: string;
  body: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <>
      <View aria-live="polite" style={styles.words}>
        <Heading level={2}>{title}</Heading>
        <Text color="muted">{body}</Text>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
