import { type ReactNode, useState } from 'react';
import { Field, type ValueFieldProps } from '../../ui/Field';
import { radius, size, space, typography, useTheme } from '../../ui/theme';

export function TimeField({ label, value, onChange }: ValueFieldProps): ReactNode {
  const { colors } = useTheme();
  // A time that is half typed reads as empty. It is not saved, and leaving the field undoes it.
  const [isUnfinished, setIsUnfinished] = useState(false);
  return (
    <Field label={label}>
      <input
        type="time"
        aria-label={label}
        value={isUnfinished ? '' : value}
        onChange={({ target }) => {
          setIsUnfinished(!target.value);
          if (target.value) onChange(target.value);
        }}
        onBlur={() => setIsUnfinished(false)}
        style={{
          boxSizing: 'border-box',
          minHeight: size.button,
          paddingInline: space.md,
          border: `1px solid ${colors.line}`,
          borderRadius: radius.tile,
          background: colors.surface,
          color: colors.text,
          fontFamily: typography.message.fontFamily,
          fontSize: typography.message.fontSize,
        }}
      />
    </Field>
  );
}
