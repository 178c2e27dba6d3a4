import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { SaveBar } from '../../components/forms/SaveBar';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useNewAccountForm } from '../../hooks/statements/useBalanceForms';
import { BalanceFields, NamingFields } from './AccountFields';
import { PracticeNote } from './PracticeNote';

export function NewKeptAccount(): ReactElement {
  const showToast = useShowToast();
  const { form, ...submission } = useNewAccountForm(() => {
    showToast({ message: 'Added. Update its balance or add a file any time.' });
    leave();
  });
  const leave = useLeaveGuard(form.formState.isDirty);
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
