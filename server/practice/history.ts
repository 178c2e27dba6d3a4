import { createHash } from 'node:crypto';
import { type Day, dayOfMonth, shiftDay } from '../../core/days';
import { sumCents } from '../../core/money';
import type { Habit, PracticeBank } from './catalog';

const HISTORY_DAYS = 730;
const STATEMENT_DAY = 3;
const CARD_PAYMENT_DAY = 18;

interface PastEntry {
  account: string;
  merchant: string;
  amountCents: number;
  date: Day;
  cardPayment?: boolean;
}

/** Two years up to the link day, oldest first. The same bank and day always give the same history. */
export function practiceHistory(bank: PracticeBank, linkDay: Day): PastEntry[] {
  const entries: PastEntry[] = [];
  const card = bank.accounts.find(({ type }) => type === 'creditCard');
  let statementCents = card?.openingCents ?? 0;

  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    const date = shiftDay(linkDay, -daysAgo);
    for (const habit of bank.habits.filter((each) => happens(each, date, daysAgo))) {
      const { account, merchant, into } = habit;
      const amountCents = amountOf(habit, date);
      entries.push({ account, merchant, amountCents, date });
      if (into) entries.push({ account: into, merchant: 'Transfer in', amountCents: -amountCents, date });
    }

    if (!card || !bank.cardPaidFrom) continue;
    if (dayOfMonth(date) === STATEMENT_DAY) {
      statementCents =
        card.openingCents - sumCents(entries, (each) => (each.account === card.key ? each.amountCents : 0));
    } else if (dayOfMonth(date) === CARD_PAYMENT_DAY) {
      const merchant = `${card.name} payment`;
      entries.push(
        { account: bank.cardPaidFrom, merchant, amountCents: -statementCents, date, cardPayment: true },
        { account: card.key, merchant: 'Payment received', amountCents: statementCents, date },
      );
    }
  }
  return entries;
}

function happens({ on, daysAgo: { from = HISTORY_DAYS, to = 0 } = {} }: Habit, date: Day, daysAgo: number): boolean {
  if (daysAgo > from || daysAgo < to) return false;
  return Array.isArray(on) ? on.includes(dayOfMonth(date)) : daysAgo % on.every === on.last;
}

function amountOf({ cents, merchant }: Habit, date: Day): number {
  if (typeof cents === 'number') return cents;
  const share = createHash('sha256').update(`${merchant} ${date}`).digest().readUInt16BE() / 0xffff;
  return Math.round(cents[0] + (cents[1] - cents[0]) * share);
}
