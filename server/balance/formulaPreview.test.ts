import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BILL_WINDOWS, PAY_RHYTHMS } from '../../core/balance/api';
import { choicesOf, formulaChange, hasUnsaved, ledgerAfter } from '../../core/balance/formulaChoices';
import { previewer } from '../../core/balance/preview';
import { shiftDay } from '../../core/days';
import { formatCents } from '../../core/money';
import { SEEDED } from '../../core/testing/seeded';
import { signUp } from '../testing/client';
import { startStandIn } from '../testing/standIn';

const DAY_MS = 86_400_000;
const START = Date.parse('2028-01-20T00:00:00Z');
const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
];

const between = (min: number, max: number) => fc.integer({ min, max });

const account = fc.record({
  type: fc.constantFrom('checking', 'checking', 'creditCard', 'creditCard', 'savings', 'investment'),
  balanceCents: between(-200_00, 9000_00),
});
const bill = fc.record({
  amountCents: between(1, 2000_00),
  dueDay: between(1, 31),
  paidFrom: fc.option(fc.nat()),
  paysCard: fc.option(fc.nat(), { freq: 2 }),
  paidDaysAgo: fc.option(between(0, 20), { freq: 2 }),
});
const visit = fc.record({
  billWindow: fc.constantFrom(...BILL_WINDOWS),
  subtractCards: fc.boolean(),
  subtractBills: fc.constantFrom(true, true, false),
  countUntilPaid: fc.boolean(),
  payRhythm: fc.constantFrom(...PAY_RHYTHMS),
  cushion: fc.oneof(fc.constantFrom('', ' 12 ', '12,50', '.47'), between(0, 5000_00).map(formatCents)),
  hasPay: fc.boolean(),
  payAmount: fc.constantFrom('', '900', '$1,450.25'),
  paydayIn: between(-60, 60),
  cardPlan: fc.record({ payingDown: fc.boolean(), payment: fc.constant('33.33'), dueDay: fc.constant('27') }),
  flips: fc.array(fc.nat(), { maxLength: 5 }),
});
const month = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  minutesIn: between(0, 100 * 24 * 60),
  daysLater: between(0, 25),
  accounts: fc.array(account, { minLength: 1, maxLength: 5 }),
  bills: fc.array(bill, { maxLength: 6 }),
  visits: fc.array(visit, { minLength: 2, maxLength: 4 }),
});

const pick = <Item>(items: Item[], index: number | null) => (index === null ? undefined : items[index % items.length]);

test('the Formula preview equals what the server gives after saving', async (t) => {
  const server = await startStandIn();
  t.after(server.stop);
  // Just past a quarter hour, so that no zone has its midnight during a run.
  const moveTo = (minutes: number, days = 0) =>
    server.moveClock(new Date(START + (minutes - (minutes % 15) + 1) * 60_000 + days * DAY_MS).toISOString());

  await fc.assert(
    fc.asyncProperty(month, async ({ timeZone, minutesIn, daysLater, accounts, bills, visits }) => {
      moveTo(minutesIn);
      const me = await signUp(server, { timeZone });
      const bank = server.bank(
        'Pine Bank',
        Object.fromEntries(accounts.map((each, key) => [key, { ...each, name: String(key) }])),
      );
      await server.link(me, bank);
      const linked = (await me.snapshot()).accounts;
      const cards = linked.filter(({ type }) => type === 'creditCard');
      const spending = [...linked.filter(({ type }) => type === 'checking'), ...cards];
      for (const { amountCents, dueDay, paidFrom, paysCard } of bills) {
        const links = { accountId: pick(spending, paidFrom)?.id, paysCardId: pick(cards, paysCard)?.id };
        await me.call('POST', '/bills', { name: 'Rent', amountCents, dueDay, ...links });
      }

      moveTo(minutesIn, daysLater);
      const { today } = await me.snapshot();
      for (const { amountCents, paidFrom, paidDaysAgo } of bills) {
        const key = pick(spending, paidFrom)?.name ?? '0';
        if (paidDaysAgo !== null) bank.add(key, -amountCents, 'Cedar Rent', { date: shiftDay(today, -paidDaysAgo) });
      }
      bank.add('0', 900_00, 'Alder Payroll');
      await server.sync(bank);

      for (const { paydayIn, flips, cardPlan, ...choices } of visits) {
        const before = await me.snapshot();
        const flipped = flips.flatMap((index) => pick([...before.accounts, ...before.bills], index) ?? []);
        const switches = Object.fromEntries(flipped.map((each) => [each.id, !each.includedInSmartBalance]));
        const cards = Object.fromEntries(
          Object.entries(choicesOf(before).cards).map(([key, saved]) => [
            key,
            saved.payment ? { ...saved, payingDown: cardPlan.payingDown } : cardPlan,
          ]),
        );
        const edits = { choices: { ...choices, payday: shiftDay(today, paydayIn), cards }, switches, formId: 'form' };
        const change = formulaChange(before, edits);
        const pictureOf = previewer();
        assert.deepEqual(pictureOf(before)?.balance ?? null, before.smartBalance);
        const preview = pictureOf(ledgerAfter(before, change))?.balance ?? null;

        await me.call('PUT', '/settings', change);
        const after = await me.snapshot();
        assert.deepEqual(after.smartBalance, preview);
        assert.equal(hasUnsaved(after, edits), false);
      }
      await me.call('DELETE', '/me');
    }),
    { ...SEEDED, numRuns: 12 },
  );
});
