import type { Account, AccountChange, AccountDoubt } from '../../../core/accounts/api';
import { deleteAccount, patchAccount, postConfirmation, putSameness } from '../../services/api/accounts';
import { aftermathWords } from '../../utils/accountWords';
import { useServerAction } from '../data/useServerAction';
import { useConfirmation } from '../feedback/useConfirmation';
import { useFailureToast } from '../feedback/useFailureToast';
import { useShowToast } from '../feedback/useShowToast';
import { useMemberScope } from '../members/useSession';

/** Each shows its own failure. */
interface AccountActions {
  answer(doubt: AccountDoubt, same: boolean): Promise<void>;
  confirmTypes(accountIds: string[]): Promise<void>;
  /** For an account kept by hand. Asks the member first. */
  remove(account: Account): Promise<void>;
}

export const useAccountChange = (): ((id: string, change: AccountChange) => Promise<void>) =>
  useServerAction(patchAccount);

export function useAccountActions(): AccountActions {
  const { snapshots } = useMemberScope();
  const confirm = useConfirmation();
  const showToast = useShowToast();
  const showFailure = useFailureToast();
  const sendAnswer = useServerAction(putSameness);
  const sendConfirmation = useServerAction(postConfirmation);
  const sendRemoval = useServerAction(deleteAccount);

  return {
    answer: (doubt, same) =>
      sendAnswer(doubt, same).then(
        () => showToast({ message: same ? 'It’s one login again.' : 'We’ll keep them apart.' }),
        showFailure,
      ),
    confirmTypes: (accountIds) => sendConfirmation(accountIds).catch(showFailure),
    async remove(account) {
      const { snapshot } = snapshots.view.get();
      if (!snapshot) return;
      const { id, name } = account;
      const message = `This deletes it from the app, with all transactions and notes. ${aftermathWords([account], snapshot)}`;
      if (!(await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true }))) return;
      await sendRemoval(id).then(() => showToast({ message: `${name} was removed.` }), showFailure);
    },
  };
}
