import type { PasswordChange } from '../../../core/members/schemas';
import { countOf } from '../../../core/text';
import { getTransactionsCsv, putPassword } from '../../services/api/member';
import { handOverCsv } from '../../services/csvFile';
import { useToday } from '../data/useSnapshot';
import { useConfirmation } from '../feedback/useConfirmation';
import { useFailureToast } from '../feedback/useFailureToast';
import { useMemberScope, useSessionKeeper } from './useSession';

interface Membership {
  changePassword(change: PasswordChange): Promise<void>;
  exportTransactions(): Promise<void>;
  /** Asks first when that would lose changes. */
  signOut(): Promise<void>;
  /** Always asks first. */
  deleteAccount(): Promise<void>;
}

export function useMembership(): Membership {
  const { http, queue } = useMemberScope();
  const keeper = useSessionKeeper();
  const confirm = useConfirmation();
  const showFailure = useFailureToast();
  const today = useToday();

  return {
    changePassword: (change) => putPassword(http, change),

    exportTransactions: () =>
      getTransactionsCsv(http)
        .then((content) => handOverCsv(`transactions-${today}.csv`, content))
        .catch(showFailure),

    async signOut() {
      const unsent = queue.state.get().waiting.length;
      const sure =
        unsent === 0 ||
        (await confirm({
          title: 'Sign out now?',
          message: `${countOf(unsent, 'change')} on this device ${unsent === 1 ? 'hasn’t' : 'haven’t'} been sent yet and would be lost.`,
          confirmLabel: 'Sign out',
          cancelLabel: 'Stay signed in',
        }));
      if (sure) await keeper.signOut();
    },

    async deleteAccount() {
      const sure = await confirm({
        title: 'Delete your account?',
        message:
          'This disconnects your banks and deletes your transactions, notes, reminders, bills and messages. It can’t be undone.',
        confirmLabel: 'Delete everything',
        destructive: true,
      });
      if (sure) await keeper.deleteAccount().catch(showFailure);
    },
  };
}
