import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Account } from '../../../core/accounts/api';
import type { WantedBalance } from '../../../core/statements/api';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { SaveBar } from '../../components/forms/SaveBar';
import { useBalanceForm } from '../../hooks/statements/useBalanceForms';
import { BalanceFields } from './AccountFields';
import { balanceQuestion, WHY_BALANCE_IS_WANTED } from './statementWords';

interface BalanceStepProps {
  account: Account;
  reason: WantedBalance['reason'];
  /** Also when the member leaves it for later. Home then asks. */
  onDone: () => void;
}

/** Follows an import that leaves the account's balance unknown or in doubt. */
export function BalanceStep({ account, reason, onDone }: BalanceStepProps): ReactElement {
  const { form, ...submission } = useBalanceForm(account.id, onDone);
  return (
    <StackPage
      modal
      title="One more thing"
      onLeave={onDone}
      banner={<ConnectionBanner />}
      footer={<SaveBar label="Save balance" {...submission} />}
    >
      <Words level={2} variant="heading">
        {balanceQuestion(account)}
      </Words>
      <Words tone="secondary">{WHY_BALANCE_IS_WANTED[reason]}</Words>
      <FormProvider {...form}>
        <BalanceFields type={account.type} onSubmit={submission.submit} />
      </FormProvider>
    </StackPage>
  );
}
