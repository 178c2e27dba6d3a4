import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Bill, Occurrence } from '../../../core/bills/api';
import { type BillDiary, DAYS_IN_SNAPSHOT } from '../../../core/bills/calendar';
import { shiftDay } from '../../../core/days';
import { getBillHistory } from '../../services/api/bills';
import type { DatedLedger } from '../balance/useLedger';
import { useMemberScope } from '../members/useSession';

/** A bill with its recent occurrences from the snapshot, and its earlier ones once the server has sent them. */
export function useBillDiary(bill: Bill, { occurrences, today }: DatedLedger): BillDiary {
  const { http } = useMemberScope();
  const { data: history } = useQuery({
    queryKey: ['billHistory', bill.id],
    queryFn: () => getBillHistory(http, bill.id),
  });
  return useMemo(() => {
    const recent = occurrences.filter(({ billId }) => billId === bill.id);
    const isEarlier = ({ dueDate }: Occurrence): boolean =>
      (dueDate < shiftDay(today, -DAYS_IN_SNAPSHOT) || dueDate < bill.waitsFrom) &&
      !recent.some((each) => each.dueDate === dueDate);
    return { bill, known: [...(history ?? []).filter(isEarlier), ...recent] };
  }, [bill, occurrences, history, today]);
}
