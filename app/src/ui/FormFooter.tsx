import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorText } from './Field';
import { Text } from './Text';
import type { Form } from './useForm';

interface FormFooterProps {
  form: Pick<Form<unknown>, 'failure' | 'submit'>;
  label: string;
  /** For a form so long that a field's error may be out of sight. */
  hasErrors?: boolean;
}

/** A form's button, under what went wrong. */
export function FormFooter({ form, label, hasErrors }: FormFooterProps): ReactNode {
  return (
    <>
      <ErrorText error={form.failure} />
      {hasErrors && (
        <Text variant="detail" weight="semibold" color="bad" centered>
          Not saved yet. Check the marked field.
        </Text>
      )}
      <Button label={label} onPress={form.submit} />
    </>
  );
}
