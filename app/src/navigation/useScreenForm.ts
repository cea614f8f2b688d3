import { type Form, type FormOptions, useForm } from '../ui/useForm';
import { useDiscardGuard } from './useDiscardGuard';

interface ScreenFormOptions<Values, Parsed> extends Omit<FormOptions<Values, Parsed>, 'onSubmit'> {
  /** Returns words for what went wrong, if anything did. */
  save: (parsed: Parsed) => string | undefined;
  onSaved: (parsed: Parsed) => void;
}

/** A form that is a screen of its own, and asks before it is left unsaved. */
export function useScreenForm<Values extends object, Parsed>({
  save,
  onSaved,
  ...options
}: ScreenFormOptions<Values, Parsed>): Form<Values> {
  const form = useForm({ ...options, onSubmit });
  const allowLeaving = useDiscardGuard(form.isDirty);

  function onSubmit(parsed: Parsed): string | void {
    const failure = save(parsed);
    if (failure) return failure;
    allowLeaving();
    onSaved(parsed);
  }

  return form;
}
