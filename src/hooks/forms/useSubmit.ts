import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { newId } from '../../utils/newId';
import { failureMessage, RequestFailure } from '../../utils/requestFailure';

export interface Submission {
  submit(): Promise<void>;
  busy: boolean;
  /** A refusal or failure that belongs to no one field. */
  problem: string | undefined;
}

/**
 * Sends a form once however often it is tapped, and puts a refusal beside its field with the input kept.
 * `send` gets an id for what it creates, the same when the same values are sent again after a failure.
 * The server's `amountCents` is the form's typed `amount`.
 */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values, id: string) => Promise<unknown>,
): Submission {
  const sending = useRef(false);
  const unconfirmed = useRef<{ values: string; id: string }>(null);

  async function sendOnce(values: Values): Promise<void> {
    const text = JSON.stringify(values);
    if (unconfirmed.current?.values !== text) unconfirmed.current = { values: text, id: newId() };
    await send(values, unconfirmed.current.id);
    unconfirmed.current = null;
  }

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
      await form.handleSubmit((values) => sendOnce(values).catch(show))();
    } finally {
      sending.current = false;
    }
  }

  return { submit, busy: form.formState.isSubmitting, problem: form.formState.errors.root?.message };
}
