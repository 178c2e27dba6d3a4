// A household's bills, paid as untidily as real ones are.
import { type Day, dayInMonth, dayOfMonth, monthNumber, monthOf, shiftDay, shiftMonth } from '../../days';
import type { FoundRhythm } from '../../finding/api';
import type { MovementCategory } from '../../movements/api';
import { asWritten, bankingDay, type Diary, pairSides, type Party } from './diary';
import type { TrueBill, TruePayment } from './types';

interface BillKind {
  likelihood: number;
  trades: string[];
  category: MovementCategory;
  dollars: [number, number];
  every?: FoundRhythm[];
  /** How far a payment strays from the usual amount, as a share of it. */
  swing?: number;
  onCard?: boolean;
  mayStop?: boolean;
}

const SUBSCRIPTION = { category: 'fun', dollars: [3, 25], onCard: true, mayStop: true } satisfies Partial<BillKind>;

const KINDS: BillKind[] = [
  { likelihood: 0.9, trades: ['Electric', 'Power', 'Edison'], category: 'utilities', dollars: [60, 170], swing: 0.35 },
  {
    likelihood: 0.4,
    trades: ['Water', 'Municipal'],
    category: 'utilities',
    dollars: [30, 110],
    swing: 0.2,
    every: ['month', 'threeMonths'],
  },
  { likelihood: 0.9, trades: ['Mobile', 'Wireless', 'Connect'], category: 'phone', dollars: [35, 140], onCard: true },
  { likelihood: 0.7, trades: ['Fiber', 'Cable', 'Link'], category: 'phone', dollars: [45, 110], swing: 0.03 },
  {
    likelihood: 0.8,
    trades: ['Insurance', 'Mutual', 'General'],
    category: 'insurance',
    dollars: [70, 140],
    every: ['month', 'month', 'threeMonths', 'sixMonths'],
  },
  {
    likelihood: 0.5,
    trades: ['Auto Finance', 'Lending', 'Acceptance'],
    category: 'loan',
    dollars: [180, 520],
    every: ['month', 'month', 'twoWeeks'],
  },
  { likelihood: 0.3, trades: ['Student Loan', 'Servicing'], category: 'loan', dollars: [90, 340] },
  {
    likelihood: 0.25,
    trades: ['Daycare', 'Acorns', 'Academy'],
    category: 'care',
    dollars: [260, 800],
    every: ['week', 'twoWeeks'],
  },
  {
    likelihood: 0.4,
    trades: ['Gym', 'Fitness', 'Athletic'],
    category: 'health',
    dollars: [10, 70],
    onCard: true,
    mayStop: true,
  },
  {
    likelihood: 0.3,
    trades: ['Storage', 'Foundation', 'Security'],
    category: 'services',
    dollars: [10, 90],
    mayStop: true,
  },
  {
    likelihood: 0.4,
    trades: ['Club', 'Domains', 'Society'],
    category: 'services',
    dollars: [3, 12],
    every: ['year'],
    onCard: true,
  },
  { ...SUBSCRIPTION, likelihood: 0.9, trades: ['Stream', 'Plus', 'TV'] },
  { ...SUBSCRIPTION, likelihood: 0.7, trades: ['Music', 'Audio'] },
  { ...SUBSCRIPTION, likelihood: 0.5, trades: ['Cloud', 'Labs', 'Times'] },
];

const MONTHS_IN: Record<FoundRhythm, number> = {
  week: 0.23,
  twoWeeks: 0.46,
  month: 1,
  threeMonths: 3,
  sixMonths: 6,
  year: 12,
};
const DAYS_AHEAD = 400;

interface Plan {
  party: Party;
  every: FoundRhythm;
  amountCents: number;
  accountId: 'checking' | 'card';
  swing?: number;
  mayStop?: boolean;
  /** Paid by hand, so days early or late. */
  byHand?: boolean;
  dueDay?: number;
  intoSavings?: boolean;
}

function dueDates({ dice, firstDay, options }: Diary, { every, dueDay, mayStop }: Plan): Day[] {
  const somewhen = (): Day => shiftDay(options.lastDay, -dice.whole(0, Math.max(options.days, 730)));
  const start = mayStop && dice.chance(0.25) ? somewhen() : shiftDay(firstDay, -dice.whole(20, 385));
  const end = mayStop && dice.chance(0.3) ? somewhen() : shiftDay(options.lastDay, DAYS_AHEAD);
  const dates: Day[] = [];
  for (let turn = 0; ; turn++) {
    const date =
      MONTHS_IN[every] < 1
        ? shiftDay(bankingDay(start, 1), turn * (every === 'week' ? 7 : 14))
        : dayInMonth(shiftMonth(monthOf(start), turn * MONTHS_IN[every]), dueDay ?? dayOfMonth(start));
    if (date > end) return dates;
    dates.push(date);
  }
}

function dayPaid({ dice }: Diary, { byHand, accountId, every }: Plan, dueDate: Day): Day {
  if (accountId === 'card') return shiftDay(dueDate, dice.pick([0, 0, 0, 1, 1, 2]));
  const slip = dice.chance(0.05) ? dice.whole(-6, 9) : dice.whole(-2, 3);
  return bankingDay(shiftDay(dueDate, byHand && MONTHS_IN[every] >= 1 ? slip : 0), 1);
}

function writeBill(diary: Diary, id: string, plan: Plan): TrueBill {
  const { dice } = diary;
  const { party, every, swing = 0 } = plan;
  const payments: TruePayment[] = [];
  const peakMonth = dice.pick([1, 7]);
  let { amountCents: price, accountId } = plan;
  for (const dueDate of dueDates(diary, plan)) {
    if (MONTHS_IN[every] <= 1 && plan.dueDay === undefined && dice.chance(0.015)) continue;
    const priceRise = swing === 0 && party.name !== '' && dice.chance(0.04 * MONTHS_IN[every]);
    if (priceRise) price = Math.round(price * (1.03 + (price > 500_00 ? 0.03 : 0.13) * dice.fraction()));
    if (plan.mayStop && dice.chance(0.01)) accountId = accountId === 'card' ? 'checking' : 'card';
    const season = Math.cos(((monthNumber(dueDate) - peakMonth) * Math.PI) / 6);
    const amountCents = Math.round(price * (1 + swing * (0.7 * season + 0.6 * (dice.fraction() - 0.5))));
    const entry = { accountId, amountCents: -amountCents, truth: 'bill', billId: id } as const;
    let paidOn = dayPaid(diary, { ...plan, accountId }, dueDate);
    const payment = diary.write(party, { ...entry, date: paidOn, ...(priceRise && { priceRise }) });
    if (plan.intoSavings) {
      const credit = asWritten('transfer', () => `Online Transfer from CHK ${dice.digits(4)}`);
      pairSides(payment, diary.write(credit, { accountId: 'savings', amountCents, date: paidOn, truth: 'transfer' }));
    } else if (accountId === 'checking' && every === 'month' && party.name !== '' && dice.chance(0.006)) {
      const back = asWritten('transfer', () => `RETURNED ITEM ${party.name.toUpperCase()}`);
      diary.write(back, { ...entry, amountCents, date: shiftDay(paidOn, 2), truth: 'returned' });
      paidOn = bankingDay(shiftDay(paidOn, 6), 1);
      diary.write(party, { ...entry, date: paidOn });
    }
    payments.push({ dueDate, paidOn, amountCents });
  }
  return { id, name: party.name || party.text(diary.firstDay), every, varies: swing > 0, payments };
}

export const checks = ({ dice }: Diary): Party => asWritten('transfer', () => `CHECK ${dice.whole(1000, 1999)}`);

function rentPlan(diary: Diary): Plan {
  const { dice } = diary;
  const landlord = dice.pick([
    diary.business(['Properties', 'Apartments', 'Holdings'], 'home', 'ach'),
    diary.business(['Mortgage', 'Home Loans'], 'loan', 'ach'),
    asWritten('transfer', () => `ZELLE TO DANA OKAFOR REF # ${dice.digits(8)}`),
    checks(diary),
  ]);
  return {
    party: landlord,
    every: 'month',
    amountCents: dice.whole(30, 80) * 2500,
    accountId: 'checking',
    byHand: landlord.name === '' || dice.chance(0.4),
    dueDay: dice.pick([1, 1, 1, 5, 15, 31]),
  };
}

/** `store` is where the household also shops, so its subscriptions hide among purchases. */
export function writeBills(diary: Diary, store: Party): TrueBill[] {
  const { dice } = diary;
  const plans = [rentPlan(diary)];
  for (const kind of KINDS) {
    if (!dice.chance(kind.likelihood)) continue;
    const every = dice.pick<FoundRhythm>(kind.every ?? ['month']);
    const cents = Math.round(dice.cents(...kind.dollars) * MONTHS_IN[every]);
    plans.push({
      ...kind,
      party: diary.business(kind.trades, kind.category, kind.onCard ? 'card' : 'ach'),
      every,
      amountCents: dice.pick([cents, Math.ceil(cents / 100) * 100, Math.ceil(cents / 100) * 100 - 1]),
      accountId: kind.onCard && dice.chance(0.7) ? 'card' : 'checking',
      byHand: !kind.onCard && dice.chance(0.3),
    });
  }
  for (const amountCents of [299, 1499].filter(() => dice.chance(0.4))) {
    plans.push({ party: store, every: 'month', amountCents, accountId: 'card' });
  }
  if (dice.chance(0.3)) {
    const party = asWritten('transfer', () => `Online Transfer to SAV ${dice.digits(4)}`);
    plans.push({
      party,
      every: 'month',
      amountCents: dice.whole(2, 8) * 2500,
      accountId: 'checking',
      intoSavings: true,
    });
  }
  return plans.map((plan, index) => writeBill(diary, `bill${index + 1}`, plan));
}
