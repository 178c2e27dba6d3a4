import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { SaveBar } from '../../components/forms/SaveBar';
import { useNewAccountForm } from '../../hooks/statements/useBalanceForms';
import { BalanceFields, NamingFields } from './AccountFields';
import { PracticeNote } from './PracticeNote';

export function NewKeptAccount(): ReactElement {
  const { form, ...submission } = useNewAccountForm();
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <StackPage
      modal
      title="Add an account"
      banner={<ConnectionBanner />}
      footer={<SaveBar label="Add account" {...submission} />}
    >
      <Words tone="secondary">You keep this one by hand. It counts like any other.</Words>
      <FormProvider {...form}>
        <NamingFields />
        <BalanceFields type={type} onSubmit={submission.submit} />
      </FormProvider>
      <PracticeNote />
    </StackPage>
  );
}
