// A bill as its form holds it.
import { boolean, type InferType, object, string } from 'yup';
import type { BillFields } from '../../../core/bills/api';
import { monthlyOn, onDueDay, RHYTHMS, type Schedule } from '../../../core/bills/schedule';
import { type BillChange, billFields, DUE_DAY_RANGE, ENDS_TOO_SOON } from '../../../core/bills/schemas';
import { type Day, isDay } from '../../../core/days';
import { choiceOf, typedAmount } from '../../../core/fields';
import { formatCents, readTypedAmount } from '../../../core/money';

/** What a form starts from. `dueOn` is the date to show where it is not monthly. */
export type BillDraft = Partial<BillFields> & { transactionId?: string; dueOn?: Day };

/** What a form's dates are read against. */
export interface BillFormContext {
  start: BillDraft;
  today: Day;
}

const CHOOSE_A_DATE = 'Choose a date.';

/** Takes "15" and "15th". */
export const readDueDay = (text: string): number => Number(/^(\d{1,2})(?:st|nd|rd|th)?$/i.exec(text.trim())?.[1]);

const isDueDay = (text: string): boolean => billFields.dueDay.isValidSync(readDueDay(text));

const typedFields = object({
  name: billFields.name,
  amount: typedAmount(billFields.amountCents),
  every: choiceOf(RHYTHMS).defined(),
  dueDay: string()
    .defined()
    .test('day', DUE_DAY_RANGE, (text, { parent }) => parent.every !== 'month' || isDueDay(text)),
  dueOn: string()
    .defined()
    .test('date', CHOOSE_A_DATE, (text, { parent }) => parent.every === 'month' || isDay(text)),
  ends: boolean().defined(),
  lastDate: string().defined(),
  varies: boolean().defined(),
  spread: boolean().defined(),
  accountId: string().nullable().defined(),
  paysCardId: string().nullable().defined(),
  includedInSmartBalance: boolean().defined(),
});

export type TypedBill = InferType<typeof typedFields>;

export const billFormSchema = typedFields.test('last date', (typed, { createError, options }) => {
  if (!typed.ends || typed.every === 'once') return true;
  if (!isDay(typed.lastDate)) return createError({ path: 'lastDate', message: CHOOSE_A_DATE });
  const context = options.context as BillFormContext;
  const schedule = scheduleOf(typed, context);
  const inOrder = !schedule || !isNewSchedule(typed, context) || typed.lastDate >= schedule.from;
  return inOrder || createError({ path: 'lastDate', message: ENDS_TOO_SOON });
});

export function typedBillOf({ start, today }: BillFormContext): TypedBill {
  const { name = '', amountCents, dueDay, schedule, varies = false, spread = false } = start;
  const { accountId = null, paysCardId = null, includedInSmartBalance = true } = start;
  return {
    name,
    amount: amountCents ? formatCents(amountCents) : '',
    every: schedule?.every ?? 'month',
    dueDay: String(dueDay ?? ''),
    dueOn: start.dueOn ?? schedule?.from ?? today,
    ends: schedule?.through !== undefined,
    lastDate: schedule?.through ?? '',
    varies,
    spread,
    accountId,
    paysCardId,
    includedInSmartBalance,
  };
}

/** Null while its day or date cannot be read. A schedule keeps its first date unless the member gives another. */
function scheduleOf(typed: TypedBill, context: BillFormContext): Schedule | null {
  const { every, dueDay, dueOn, ends, lastDate } = typed;
  const { schedule: old } = context.start;
  const kept = old?.every === every ? { ...old, through: undefined } : null;
  const through = ends && every !== 'once' && isDay(lastDate) ? lastDate : undefined;
  if (every === 'month') {
    if (!isDueDay(dueDay)) return null;
    return { ...(kept ? onDueDay(kept, readDueDay(dueDay)) : monthlyOn(readDueDay(dueDay), context.today)), through };
  }
  if (!isDay(dueOn)) return null;
  return { ...(kept && dueOn === typedBillOf(context).dueOn ? kept : { every, from: dueOn }), through };
}

const isNewSchedule = (typed: TypedBill, context: BillFormContext): boolean =>
  JSON.stringify(scheduleOf(typed, context)) !== JSON.stringify(scheduleOf(typedBillOf(context), context));

/** For values that have passed `billFormSchema`. */
export function billFieldsOf(
  typed: TypedBill,
  context: BillFormContext,
): BillChange & Pick<BillFields, 'name' | 'amountCents'> {
  const { name, amount, varies, spread, accountId, paysCardId, includedInSmartBalance } = typed;
  const amountCents = readTypedAmount(amount).cents ?? 0;
  const schedule = scheduleOf(typed, context) ?? undefined;
  return { name: name.trim(), amountCents, schedule, varies, spread, accountId, paysCardId, includedInSmartBalance };
}

/** Only what the member changed, so that a price learned or a change made elsewhere meanwhile is left alone. */
export function changedFields(typed: TypedBill, context: BillFormContext): BillChange {
  const start = typedBillOf(context);
  const before: Record<string, unknown> = billFieldsOf(start, context);
  const fields = Object.entries(billFieldsOf(typed, context));
  const change: BillChange = Object.fromEntries(
    fields.filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
  const onlyItsDay = change.schedule && !isNewSchedule({ ...typed, dueDay: start.dueDay }, context);
  return onlyItsDay ? { ...change, schedule: undefined, dueDay: readDueDay(typed.dueDay) } : change;
}
