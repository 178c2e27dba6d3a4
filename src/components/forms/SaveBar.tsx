import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/data/useOnline';
import type { Submission } from '../../hooks/forms/useSubmit';
import { ActionButton } from '../common/ActionButton';
import { OfflineHint } from '../common/OfflineHint';
import { FormError } from './FormError';

/** The footer of a form that needs the server. */
export function SaveBar({ label, submit, problem }: { label: string } & Submission): ReactElement {
  const online = useOnline();
  return (
    <>
      <FormError message={problem} />
      <OfflineHint doing="Saving" />
      <ActionButton label={label} disabled={!online} onPress={submit} />
    </>
  );
}
