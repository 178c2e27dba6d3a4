import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { BillPayment } from '../../../core/bills/api';
import type { Transaction } from '../../../core/inbox/api';
import { getBillPayments } from '../../services/api/bills';
import { getTransactionPage } from '../../services/api/transactions';
import type { Http } from '../../services/http';
import { useMemberScope } from '../members/useSession';

export interface PaymentChoice {
  payment: Transaction;
  /** The bill that it pays now. */
  held: BillPayment | undefined;
}

interface Payments {
  /** Undefined until the server has answered. */
  choices: PaymentChoice[] | undefined;
  failed: boolean;
  retry: () => Promise<unknown>;
}

async function readChoices(http: Http, q: string | undefined): Promise<PaymentChoice[]> {
  const { items } = await getTransactionPage(http, { q });
  const payments = items.filter(({ amountCents, released }) => amountCents < 0 && !released);
  const held = await getBillPayments(
    http,
    payments.map(({ id }) => id),
  );
  return payments.map((payment) => ({ payment, held: held[payment.id] }));
}

/** The newest money out, reviewed or not, that `search` finds. */
export function usePayments(search: string): Payments {
  const { http } = useMemberScope();
  const q = search.trim() || undefined;
  const { data, isError, refetch } = useQuery({
    queryKey: ['payments', q],
    queryFn: () => readChoices(http, q),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return { choices: data, failed: isError, retry: refetch };
}
