import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Account } from '../../../core/accounts/api';
import { ACCOUNT_TYPE_NAMES } from '../../../core/accounts/counting';
import { sumCents } from '../../../core/money';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useAccountActions } from '../../hooks/accounts/useAccountActions';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import type { HomeQuestion } from '../../types/questions';
import { DoubtBox, doubtKey } from './DoubtBox';

const MOST_NAMED = 5;

const stakeOf = (accounts: Account[]): number => sumCents(accounts, ({ balanceCents }) => Math.abs(balanceCents));

export function useAccountQuestions(): HomeQuestion[] {
  const accounts = useSnapshot((snapshot) => snapshot.accounts) ?? [];
  const accountDoubts = useSnapshot((snapshot) => snapshot.accountDoubts) ?? [];
  const unconfirmedAccountIds = useSnapshot((snapshot) => snapshot.unconfirmedAccountIds) ?? [];
  const questions = accountDoubts.map((doubt): HomeQuestion => {
    const ids = [doubt.olderId, doubt.newerId];
    const atStake = accounts.filter(({ id, institutionId }) => ids.includes(id) || ids.includes(institutionId));
    const key = doubtKey(doubt);
    return { key, stakeCents: stakeOf(atStake), box: <DoubtBox key={key} doubt={doubt} /> };
  });
  const unconfirmed = accounts.filter(({ id }) => unconfirmedAccountIds.includes(id));
  if (questions.length || !unconfirmed.length) return questions;
  return [{ key: 'account types', stakeCents: stakeOf(unconfirmed), box: <TypesQuestion accounts={unconfirmed} /> }];
}

function TypesQuestion({ accounts }: { accounts: Account[] }): ReactElement {
  const navigation = useNavigation();
  const { confirmTypes } = useAccountActions();
  const named = accounts.slice(0, MOST_NAMED);
  return (
    <QuestionBox
      question="Your bank is linked now. Are these types right?"
      detail={named.map(({ name, type }) => `${name}: ${ACCOUNT_TYPE_NAMES[type]}`).join('\n')}
      yesLabel="They’re right"
      noLabel="Change them"
      onYes={() => confirmTypes(named.map(({ id }) => id))}
      onNo={() => navigation.navigate('ConfirmAccounts')}
      disabled={!useOnline()}
    />
  );
}
