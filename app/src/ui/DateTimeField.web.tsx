import type { CSSProperties, ReactNode } from 'react';
import { Field, type ValueFieldProps } from './Field';
import { radius, size, space, typography, useTheme } from './theme';

export function DateTimeField({ label, error, value, onChange }: ValueFieldProps): ReactNode {
  const { colors } = useTheme();
  const [date = '', time] = value.split('T');
  const input: CSSProperties = {
    boxSizing: 'border-box',
    minWidth: 0,
    minHeight: size.button,
    paddingInline: space.md,
    border: `1px solid ${error ? colors.bad : colors.line}`,
    borderRadius: radius.tile,
    background: colors.surface,
    color: colors.text,
    fontFamily: typography.message.fontFamily,
    fontSize: typography.message.fontSize,
  };
  return (
    <Field label={label} error={error}>
      <div style={{ display: 'flex', flexWrap: 'wrap', gap: space.sm }}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={`${label}, date`}
          value={date}
          onChange={({ target }) => onChange(target.value + value.slice(date.length))}
          style={{ ...input, flex: '3 1 148px' }}
        />
        {time !== undefined && (
          <input
            type="time"
            aria-label={`${label}, time`}
            value={time}
            onChange={({ target }) => onChange(`${date}T${target.value}`)}
            style={{ ...input, flex: '2 1 130px' }}
          />
        )}
      </div>
    </Field>
  );
}
