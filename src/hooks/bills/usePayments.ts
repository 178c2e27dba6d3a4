import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Transaction } from '../../../core/inbox/api';
import { getTransactionPage } from '../../services/api/transactions';
import { useMemberScope } from '../members/useSession';

interface Payments {
  /** Undefined until the server has answered. */
  payments: Transaction[] | undefined;
  failed: boolean;
  retry: () => Promise<unknown>;
}

/** The newest money out, reviewed or not, whose merchant or note holds `search`. */
export function usePayments(search: string): Payments {
  const { http } = useMemberScope();
  const q = search.trim() || undefined;
  const { data, isError, refetch } = useQuery({
    queryKey: ['payments', q],
    queryFn: () => getTransactionPage(http, { q }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const payments = data?.items.filter(({ amountCents, released }) => amountCents < 0 && !released);
  return { payments, failed: isError, retry: refetch };
}
