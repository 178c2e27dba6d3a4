import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Account, JoinPreview } from '../../../core/accounts/api';
import { getJoinPreview, putSameness } from '../../services/api/accounts';
import { failureMessage } from '../../utils/requestFailure';
import { useServerAction } from '../data/useServerAction';
import { useShowToast } from '../feedback/useShowToast';
import type { Submission } from '../forms/useSubmit';
import { useMemberScope } from '../members/useSession';

/** Says that two accounts are one, after a preview of what that does. */
export function useJoining(
  one: Account,
  other: Account,
  onDone: () => void,
): Submission & { preview: UseQueryResult<JoinPreview> } {
  const { http } = useMemberScope();
  const showToast = useShowToast();
  const send = useServerAction(putSameness);
  const preview = useQuery({
    queryKey: ['joinPreview', one.id, other.id],
    queryFn: () => getJoinPreview(http, one.id, other.id),
    // Once they are joined, asking again would fail.
    staleTime: 'static',
    gcTime: 0,
  });
  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn() {
      await send({ about: 'account', newerId: one.id, olderId: other.id }, true);
      onDone();
      showToast({ message: 'They’re one account now.' });
    },
  });
  return {
    preview,
    submit: () => mutateAsync().catch(() => undefined),
    busy: isPending,
    problem: error ? failureMessage(error) : undefined,
  };
}
