import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { failureMessage, RequestFailure } from '../../utils/requestFailure';

export interface Submission {
  submit(): Promise<void>;
  busy: boolean;
  /** A refusal or failure that belongs to no one field. */
  problem: string | undefined;
}

/**
 * Sends a form once however often it is tapped, and puts a refusal beside its field with the input kept.
 * The server's `amountCents` is the form's typed `amount`.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
): Submission {
  const sending = useRef(false);

  function show(error: unknown): void {
    const fields = Object.entries(error instanceof RequestFailure ? error.fields : {})
      .map(([name, message]) => ({ name: name.replace(/Cents$/, ''), message }))
      .filter(({ name }) => name in form.getValues());
    for (const { name, message } of fields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (!fields.length) form.setError('root', { message: failureMessage(error) });
  }

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    try {
      await form.handleSubmit((values) => send(values).catch(show))();
    } finally {
      sending.current = false;
    }
  }

  return { submit, busy: form.formState.isSubmitting, problem: form.formState.errors.root?.message };
}
