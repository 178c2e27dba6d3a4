import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Account } from '../../../core/accounts/api';
import { MAX_AMOUNT_CENTS } from '../../../core/money';
import type { WantedBalance } from '../../../core/statements/api';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useAddFile } from '../../hooks/statements/useAddFile';
import type { HomeQuestion } from '../../types/questions';
import { balanceQuestion, WHY_BALANCE_IS_WANTED } from './statementWords';

export function useStatementQuestions(): HomeQuestion[] {
  const wanted = useSnapshot(({ wantedBalances }) => wantedBalances) ?? [];
  const accounts = useSnapshot((snapshot) => snapshot.accounts) ?? [];
  return wanted.flatMap(({ accountId, reason }) => {
    const account = accounts.find(({ id, includedInSmartBalance }) => id === accountId && includedInSmartBalance);
    if (!account) return [];
    const stakeCents = account.balanceKnown ? Math.abs(account.balanceCents) : MAX_AMOUNT_CENTS;
    return [{ key: `balance ${accountId}`, stakeCents, box: <BalanceQuestion account={account} reason={reason} /> }];
  });
}

function BalanceQuestion({ account, reason }: { account: Account; reason: WantedBalance['reason'] }): ReactElement {
  const navigation = useNavigation();
  const addFile = useAddFile();
  return (
    <QuestionBox
      question={balanceQuestion(account)}
      detail={WHY_BALANCE_IS_WANTED[reason]}
      yesLabel="Type the balance"
      noLabel="Add a file"
      disabled={!useOnline()}
      onYes={() => navigation.navigate('KeptAccount', { accountId: account.id })}
      onNo={() => addFile(account.id)}
    />
  );
}
