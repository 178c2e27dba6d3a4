import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import type { Account } from '../../../core/accounts/api';
import { accountName } from '../../../core/accounts/schemas';
import { FormField } from '../../components/forms/FormField';
import { SaveBar } from '../../components/forms/SaveBar';
import { useAccountChange } from '../../hooks/accounts/useAccountActions';
import { useSubmit } from '../../hooks/forms/useSubmit';

const resolver = yupResolver(object({ name: accountName }));

export function RenameForm({ account, onDone }: { account: Account; onDone: () => void }): ReactElement {
  const form = useForm({ resolver, defaultValues: { name: account.name } });
  const change = useAccountChange();
  const submission = useSubmit(form, (values) => change(account.id, values).then(onDone));
  return (
    <>
      <FormField control={form.control} name="name" label="Name" autoFocus onSubmitEditing={submission.submit} />
      <SaveBar label="Save" {...submission} />
    </>
  );
}
