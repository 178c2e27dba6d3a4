import type { Institution } from '../../../core/accounts/api';
import { deleteInstitution, refreshInstitutions } from '../../services/api/banks';
import { removalWords } from '../../utils/accountWords';
import { useServerAction } from '../data/useServerAction';
import { useConfirmation } from '../feedback/useConfirmation';
import { useFailureToast } from '../feedback/useFailureToast';
import { useShowToast } from '../feedback/useShowToast';
import { useMemberScope } from '../members/useSession';

interface InstitutionActions {
  /** Asks every bank for news. */
  update(): Promise<void>;
  /** The same, for a button, which has no spinner to show that it is done. */
  updateAndSay(): Promise<void>;
  /** Asks the member first. */
  remove(institution: Institution): Promise<void>;
}

export function useInstitutionActions(): InstitutionActions {
  const { snapshots } = useMemberScope();
  const confirm = useConfirmation();
  const showToast = useShowToast();
  const showFailure = useFailureToast();
  const sendRefresh = useServerAction(refreshInstitutions);
  const sendRemoval = useServerAction(deleteInstitution);

  return {
    update: () => sendRefresh().catch(showFailure),
    updateAndSay: () => sendRefresh().then(() => showToast({ message: 'This is the latest we have.' }), showFailure),
    async remove(institution) {
      const { id, name } = institution;
      const { snapshot } = snapshots.view.get();
      if (!snapshot) return;
      const message = removalWords(institution, snapshot);
      if (!(await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true }))) return;
      await sendRemoval(id).then(() => showToast({ message: `${name} was removed.` }), showFailure);
    },
  };
}
