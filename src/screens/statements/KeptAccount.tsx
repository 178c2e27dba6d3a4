import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type { Account } from '../../../core/accounts/api';
import { ActionButton } from '../../components/common/ActionButton';
import { Amount } from '../../components/common/Amount';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { Notice } from '../../components/common/Notice';
import { EmptyView } from '../../components/common/PageStates';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackPage } from '../../components/common/StackPage';
import { SaveBar } from '../../components/forms/SaveBar';
import { ACCOUNT_ICONS } from '../../constants/icons';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot, useToday } from '../../hooks/data/useSnapshot';
import { useAddFile } from '../../hooks/statements/useAddFile';
import { useBalanceForm } from '../../hooks/statements/useBalanceForms';
import type { RootPageProps } from '../../navigation/types';
import { DetailRow } from './DetailRow';
import { BalanceFields } from './AccountFields';
import { PastImports } from './PastImports';
import { ageWords, balanceWord, WHY_BALANCE_IS_WANTED } from './statementWords';

export function KeptAccount({ route }: RootPageProps<'KeptAccount'>): ReactElement {
  const accounts = useSnapshot((snapshot) => snapshot.accounts);
  const account = accounts?.find(({ id, keptByHand }) => keptByHand && id === route.params.accountId);
  if (account) return <Upkeep account={account} />;
  return (
    <StackPage title="Account">
      {accounts ? (
        <EmptyView
          title="This account isn’t kept by hand."
          message="It was removed, or its bank now keeps it up to date."
        />
      ) : (
        <AwaitingSnapshot />
      )}
    </StackPage>
  );
}

function Upkeep({ account }: { account: Account }): ReactElement {
  const today = useToday();
  const online = useOnline();
  const addFile = useAddFile();
  const wanted = useSnapshot(
    ({ wantedBalances }) => wantedBalances.find(({ accountId }) => accountId === account.id)?.reason,
  );
  const { form, ...submission } = useBalanceForm(account.id);

  return (
    <StackPage title={account.name} banner={<ConnectionBanner />}>
      <Panel flush>
        <DetailRow
          icon={ACCOUNT_ICONS[account.type]}
          title={balanceWord(account.type)}
          subtitle={ageWords(account, today)}
          trailing={account.balanceKnown && <Amount cents={account.balanceCents} />}
        />
      </Panel>
      {wanted && <Notice message={WHY_BALANCE_IS_WANTED[wanted]} />}
      <ActionButton
        variant="secondary"
        icon="document-text-outline"
        label="Add from a file"
        disabled={!online}
        onPress={() => addFile(account.id)}
      />
      <SectionHeading quiet title="Or type the balance" />
      <FormProvider {...form}>
        <BalanceFields type={account.type} onSubmit={submission.submit} />
      </FormProvider>
      <SaveBar label="Save balance" {...submission} />
      <PastImports accountId={account.id} />
    </StackPage>
  );
}
