import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { Account, AccountType } from '../../../core/accounts/api';
import { isSpendingType } from '../../../core/accounts/counting';
import { failureMessage } from '../../utils/requestFailure';
import { useAccountChange } from './useAccountActions';

const RETYPING = ['retyping'];

type Retyped = Pick<Account, 'type' | 'includedInSmartBalance'>;

interface AccountTypeControl {
  /** The account with any choice that is still being saved. */
  shown: Account;
  problem: string | undefined;
  choose(type: AccountType): void;
}

export function useAccountType(account: Account): AccountTypeControl {
  const send = useAccountChange();
  const { mutate, variables, isPending, error } = useMutation({
    mutationKey: RETYPING,
    scope: { id: account.id },
    mutationFn: (change: Retyped) => send(account.id, change),
  });
  const shown = isPending ? { ...account, ...variables } : account;

  return {
    shown,
    problem: error ? failureMessage(error) : undefined,
    choose(type) {
      if (type === shown.type) return;
      // An account that becomes checking or a card starts out counted, as a newly linked one does.
      const wanted = isSpendingType(shown.type) ? shown.includedInSmartBalance : true;
      mutate({ type, includedInSmartBalance: wanted && isSpendingType(type) && !account.closed });
    },
  };
}

export const useSavingAccountTypes = (): boolean => useIsMutating({ mutationKey: RETYPING }) > 0;
