import type { BillDecision, Payment } from '../../../core/bills/api';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { monthName } from '../../../core/dayWords';
import type { Movement } from '../../../core/movements/api';
import { putBillDecision } from '../../services/api/bills';
import { useServerAction } from '../data/useServerAction';
import { useFailureToast } from '../feedback/useFailureToast';
import { useShowToast } from '../feedback/useShowToast';

/** Each says in a toast what happened, or why it did not, and never rejects. */
interface BillDecisions {
  markPaid(payment?: Movement): Promise<void>;
  skip(): Promise<void>;
  reject(payment: Payment): Promise<void>;
  /** Takes back a "paid" or a "skip". */
  unmark(): Promise<void>;
  /** Takes back every "Not this one". */
  reconsider(): Promise<void>;
}

export function useBillDecisions(entry: CalendarEntry): BillDecisions {
  const send = useServerAction(putBillDecision);
  const showToast = useShowToast();
  const showFailure = useFailureToast();
  const { name } = entry.bill;

  async function decide(decision: BillDecision, message: string, undoing?: BillDecision): Promise<void> {
    try {
      await send(entry, decision);
      showToast({ message, action: undoing && { label: 'Undo', onPress: () => decide(undoing, 'Undone') } });
    } catch (error) {
      showFailure(error);
    }
  }

  return {
    markPaid(payment) {
      const transactionId = payment?.id;
      // Naming a payment forgets that it was once turned down, so the undo has to say that again.
      const wasRejected = payment && entry.rejectedIds.includes(payment.id);
      const undoing: BillDecision = wasRejected ? { decision: 'notThisOne', transactionId } : { decision: 'unpaid' };
      return decide({ decision: 'paid', transactionId }, `${name} is marked paid`, undoing);
    },
    skip: () =>
      decide({ decision: 'skipped' }, `${name} is skipped for ${monthName(entry.dueDate)}`, { decision: 'unpaid' }),
    reject: ({ id: transactionId, merchant }) =>
      decide({ decision: 'notThisOne', transactionId }, `${merchant} won’t count as paying ${name}`, {
        decision: 'auto',
        transactionId,
      }),
    unmark: () =>
      decide({ decision: 'unpaid' }, `${name} is no longer ${entry.mark === 'skipped' ? 'skipped' : 'marked paid'}`),
    reconsider: () => decide({ decision: 'auto' }, `Any payment can match ${name} again`),
  };
}
