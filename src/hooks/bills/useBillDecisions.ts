import type { BillDecision, Payment } from '../../../core/bills/api';
import type { CalendarEntry } from '../../../core/bills/calendar';
import { formatCents } from '../../../core/money';
import { patchBill, putBillDecision } from '../../services/api/bills';
import { periodWords } from '../../utils/billWords';
import { useServerAction } from '../data/useServerAction';
import { useFailureToast } from '../feedback/useFailureToast';
import { useShowToast } from '../feedback/useShowToast';

/** Each says in a toast what happened, or why it did not, and never rejects. */
export interface BillDecisions {
  markPaid(payment?: Payment): Promise<void>;
  markPart(payment: Payment): Promise<void>;
  skip(): Promise<void>;
  reject(payment: Payment): Promise<void>;
  /** Takes back a "paid", a part payment or a "skip". */
  unmark(): Promise<void>;
  /** Takes back every "Not this one" that was said about this occurrence. */
  reconsider(): Promise<void>;
  keepWaiting(): Promise<void>;
  stop(): Promise<void>;
  keepNewPrice(): Promise<void>;
  keepOldPrice(): Promise<void>;
  noteReturn(): Promise<void>;
}

type Step = () => Promise<unknown>;

export function useBillDecisions(entry: CalendarEntry): BillDecisions {
  const put = useServerAction(putBillDecision);
  const edit = useServerAction(patchBill);
  const showToast = useShowToast();
  const showFailure = useFailureToast();
  const { bill, rejectedIds, newPrice } = entry;
  const { name } = bill;

  const say =
    (decision: BillDecision['decision'], transactionId?: string | null): Step =>
    () =>
      put(entry, { decision, transactionId });

  async function run(step: Step, message: string, undo?: Step): Promise<void> {
    try {
      await step();
      showToast({ message, action: undo && { label: 'Undo', onPress: () => run(undo, 'Undone') } });
    } catch (error) {
      showFailure(error, () => run(step, message, undo));
    }
  }

  /** Naming a payment forgets that it was once turned down, so the undo has to say that again. */
  const unname = ({ id }: Payment): Step => say(id && rejectedIds.includes(id) ? 'notThisOne' : 'auto', id);

  async function resume(): Promise<void> {
    await edit(bill.id, { schedule: bill.schedule });
  }

  return {
    markPaid: (payment) =>
      run(say('paid', payment?.id), `${name} is marked paid`, payment?.id ? unname(payment) : say('unpaid')),
    markPart: (payment) => run(say('part', payment.id), `The rest of ${name} stays set aside`, unname(payment)),
    skip: () => run(say('skipped'), `${name} is skipped for ${periodWords(entry)}`, say('unpaid')),
    reject: ({ id, merchant }) => {
      const undo = entry.mark === 'paid' && entry.paidBy?.id === id ? say('paid', id) : say('auto', id);
      return run(say('notThisOne', id), `${merchant} won’t count as paying ${name}`, undo);
    },
    unmark: () => run(say('unpaid'), `${name} is no longer ${entry.mark === 'skipped' ? 'skipped' : 'marked paid'}`),
    async reconsider() {
      const forgetEach = async (): Promise<void> => {
        for (const id of rejectedIds) await say('auto', id)();
      };
      await run(forgetEach, `Any payment can match ${name} again`);
    },
    keepWaiting: () => run(say('notYet'), `We’ll keep waiting for ${name}`),
    stop: () => run(say('stopped'), `${name} has ended`, resume),
    keepNewPrice: () =>
      run(say('newPrice'), `${name} is ${formatCents(bill.amountCents)} from now on`, say('onlyOnce')),
    keepOldPrice: () =>
      run(say('onlyOnce'), `${name} stays at ${formatCents(newPrice?.fromCents ?? bill.amountCents)}`, say('newPrice')),
    noteReturn: () => run(say('returnSeen'), `We’ll watch for the next payment of ${name}`),
  };
}
