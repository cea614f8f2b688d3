import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
}

export interface ValueFieldProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
}

/** A label above an input and its error below. */
export function Field({ label, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <Text aria-hidden weight="semibold">
        {label}
      </Text>
      {children}
      <ErrorText error={error} />
    </View>
  );
}

export function ErrorText({ error }: { error: string | undefined }): ReactNode {
  if (!error) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon glyph={CircleAlert} size={16} color="bad" />
      <Text variant="detail" weight="semibold" color="bad" style={styles.words}>
        {error}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flexShrink: 1 },
});
