import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { overPicture } from '../../../ui/overPicture';
import { Text } from '../../../ui/Text';
import { column, space } from '../../../ui/theme';

export function Caption({ text }: { text: string }): ReactNode {
  return (
    <ScrollView tabIndex={0} style={styles.box} contentContainerStyle={styles.words}>
      <Text variant="message" centered>
        {text}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 0, maxHeight: '20%', backgroundColor: overPicture.stage },
  words: { ...column, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
