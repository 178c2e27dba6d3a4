// Pay, and the moves between a household's own accounts.
import { type Day, dayInMonth, daysBetween, monthOf, monthsThrough, shiftDay, weekdayNumber } from '../../days';
import { asWritten, bankingDay, type Diary, pairSides } from './diary';

const MONTHLY_INTEREST = 0.019;
const STATEMENT_DAYS = 25;

function paydays(diary: Diary): Day[] {
  const { dice, firstDay, options } = diary;
  const months = monthsThrough(monthOf(firstDay), monthOf(options.lastDay));
  if (options.pay === 'irregular') return [...diary.days(() => dice.whole(4, 34))];
  if (options.pay === 'twiceMonthly') return months.flatMap((month) => [dayInMonth(month, 15), dayInMonth(month, 31)]);
  const day = dice.pick([1, 25, 31]);
  if (options.pay === 'month') return months.map((month) => dayInMonth(month, day));
  const fridays = [...diary.days(() => 1)].filter((date) => weekdayNumber(date) === 5);
  return fridays.filter((_, index) => options.pay === 'week' || index % 2 === day % 2);
}

/** A little more than the household spends. */
export function writePay(diary: Diary): void {
  const { dice, movements, options } = diary;
  const spentCents = -movements.reduce((sum, row) => sum + (row.accountId === 'checking' ? row.amountCents : 0), 0);
  const days = paydays(diary);
  const usualCents = (spentCents * 1.02) / Math.max(days.length, 1);
  const swing = options.pay === 'irregular' ? 0.9 : dice.pick([0, 0, 0.04, 0.25]);
  const { name } = diary.business(['Payroll', 'Logistics', 'Health System'], 'pay', 'ach');
  const text = () => `${name.toUpperCase()} DIRECT DEP PPD ID: ${dice.digits(8)}`;
  for (const day of days) {
    const amountCents = Math.round(usualCents * (1 + swing * (dice.fraction() - 0.5)));
    diary.write(
      { name, category: 'pay', text },
      { accountId: 'checking', amountCents, date: bankingDay(day, -1), truth: 'pay' },
    );
  }
}

/** Each month the household pays what it put on the card up to the statement, and any interest. */
export function writeCardPayments(diary: Diary): void {
  const { dice, firstDay, options } = diary;
  const dueDay = dice.whole(1, 28);
  const debit = asWritten('cardPayment', () =>
    options.rawText ? `MAPLE CARD EPAY ${dice.digits(8)}` : 'Maple Card Payment',
  );
  const credit = asWritten('cardPayment', () => 'Payment Received');
  const charge = asWritten('interest', () => 'INTEREST CHARGE ON PURCHASES');
  let billedThrough = shiftDay(firstDay, -1);
  for (const month of monthsThrough(monthOf(firstDay), monthOf(options.lastDay))) {
    const date = bankingDay(dayInMonth(month, dueDay), 1);
    const statementDay = shiftDay(date, -STATEMENT_DAYS);
    if (daysBetween(billedThrough, statementDay) <= 0) continue;
    const interestCents = Math.round(options.carriedCents * MONTHLY_INTEREST * (0.95 + 0.1 * dice.fraction()));
    if (interestCents > 0)
      diary.write(charge, { accountId: 'card', amountCents: -interestCents, date: statementDay, truth: 'interest' });
    const cents = -diary.movements
      .filter((row) => row.accountId === 'card' && row.truth !== 'cardPayment')
      .reduce((sum, row) => sum + (row.date > billedThrough && row.date <= statementDay ? row.amountCents : 0), 0);
    billedThrough = statementDay;
    if (cents <= 0) continue;
    pairSides(
      diary.write(debit, { accountId: 'checking', amountCents: -cents, date, truth: 'cardPayment' }),
      diary.write(credit, {
        accountId: 'card',
        amountCents: cents,
        date: shiftDay(date, dice.whole(0, 3)),
        truth: 'cardPayment',
      }),
    );
  }
}

export function writeOddTransfers(diary: Diary): void {
  const { dice } = diary;
  for (const date of diary.days(() => dice.whole(30, 160))) {
    const amountCents = dice.whole(3, 40) * 1000;
    const [from, to] = dice.pick([
      ['checking', 'savings'],
      ['savings', 'checking'],
    ] as const);
    const side = (way: string, account: string) =>
      asWritten('transfer', () => `Online Transfer ${way} ${account} ${dice.digits(4)}`);
    pairSides(
      diary.write(side('to', to), { accountId: from, amountCents: -amountCents, date, truth: 'transfer' }),
      diary.write(side('from', from), { accountId: to, amountCents, date, truth: 'transfer' }),
    );
  }
}
