import type { PersonId } from '@friends/core/ids';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text';
import { TextBox } from '../../../ui/TextField';
import { size, space } from '../../../ui/theme';
import type { TypedParts, Whole } from './typedParts';

interface PartInputProps {
  label: string;
  personId: PersonId;
  whole: Whole;
  value: TypedParts;
  onChange: (typed: TypedParts) => void;
}

/** One person's amount or percentage, at the end of their row. */
export function PartInput({ label, personId, whole, value, onChange }: PartInputProps): ReactNode {
  const text = value[personId] ?? '';
  return (
    <>
      <TextBox
        label={`${label}, in ${whole.unit}`}
        placeholder="0"
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        value={text}
        onChange={(typed) => onChange({ ...value, [personId]: typed })}
        style={styles.box}
      />
      <Text aria-hidden variant="detail" color="muted">
        {whole.unit}
      </Text>
    </>
  );
}

/** How far the parts are from the whole, until a try to save turns that into an error. */
export function Remainder({ problem, error }: { problem?: string; error?: string }): ReactNode {
  if (!problem || error) return null;
  return (
    <Text variant="detail" weight="semibold" color="muted" aria-live="polite">
      {problem}
    </Text>
  );
}

const styles = StyleSheet.create({
  box: { width: 96, minHeight: size.target, marginEnd: 6, padding: space.sm, textAlign: 'right' },
});
