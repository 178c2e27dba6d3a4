import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PastImport } from '../../../core/statements/api';
import { deleteImport, getPastImports } from '../../services/api/statements';
import { RequestFailure } from '../../utils/requestFailure';
import { useServerAction } from '../data/useServerAction';
import { useConfirmation } from '../feedback/useConfirmation';
import { useFailureToast } from '../feedback/useFailureToast';
import { useShowToast } from '../feedback/useShowToast';
import { useMemberScope } from '../members/useSession';

interface PastImports {
  query: UseQueryResult<PastImport[]>;
  undo(importId: string): Promise<void>;
}

export function usePastImports(accountId: string): PastImports {
  const { http } = useMemberScope();
  const confirm = useConfirmation();
  const showToast = useShowToast();
  const showFailure = useFailureToast();
  const remove = useServerAction(deleteImport);
  const query = useQuery({
    queryKey: ['imports', accountId],
    queryFn: () => getPastImports(http, accountId),
    staleTime: 0,
    subscribed: useIsFocused(),
  });

  async function undo(id: string, force = false): Promise<void> {
    try {
      await remove(accountId, id, force);
      await query.refetch();
      showToast({ message: 'That import is undone. You can add the file again any time.' });
    } catch (error) {
      if (!(error instanceof RequestFailure && error.code === 'hasNotes')) throw error;
      const sure = await confirm({
        title: 'Undo this import?',
        message: error.message,
        confirmLabel: 'Undo import',
        destructive: true,
      });
      if (sure) await undo(id, true);
    }
  }

  return { query, undo: (id) => undo(id).catch(showFailure) };
}
