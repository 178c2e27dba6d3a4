// Generated households, with the truth about every movement known.
import type { Day } from '../../days';
import { compareText } from '../../text';
import { writeBills } from './bills';
import { Diary } from './diary';
import { Dice } from './dice';
import { writeCardPayments, writeOddTransfers, writePay } from './income';
import { writeSpending } from './spending';
import type { Household, HouseholdAccountId, HouseholdOptions } from './types';

/** What is not chosen is left to the seed, but for two years that end on 10 March 2027 and a card paid in full. */
export function generateHousehold(seed: number, chosen: Partial<HouseholdOptions> = {}): Household {
  const dice = new Dice(Math.imul(seed, 0x2c1b3c6d));
  const options: HouseholdOptions = {
    lastDay: '2027-03-10',
    days: 730,
    categories: dice.chance(0.5),
    rawText: dice.chance(0.5),
    pay: dice.pick(['twoWeeks', 'twoWeeks', 'twoWeeks', 'twiceMonthly', 'month', 'week', 'irregular'] as const),
    carriedCents: 0,
    purchasesADay: 0.6 + dice.fraction(),
    ...chosen,
  };
  const diary = new Diary(dice, options);
  const store = diary.business(['Online', 'Marketplace', 'Digital'], 'shops', 'card');
  const bills = writeBills(diary, store);
  writeSpending(diary, store);
  writeOddTransfers(diary);
  writeCardPayments(diary);
  writePay(diary);
  return {
    ...options,
    firstDay: diary.firstDay,
    accounts: [
      { id: 'checking', name: 'Everyday Checking', type: 'checking', openingCents: dice.cents(2500, 5000) },
      { id: 'card', name: 'Maple Card', type: 'creditCard', openingCents: options.carriedCents },
      { id: 'savings', name: 'Rainy Day Savings', type: 'savings', openingCents: dice.cents(3000, 9000) },
    ],
    movements: diary.movements.sort((one, other) => compareText(one.date, other.date)),
    bills,
  };
}

/** At the end of that day. On the card, what is owed. */
export function balanceOn({ accounts, movements }: Household, accountId: HouseholdAccountId, day: Day): number {
  const moved = movements.reduce(
    (sum, row) => sum + (row.accountId === accountId && row.date <= day ? row.amountCents : 0),
    0,
  );
  const openingCents = accounts.find(({ id }) => id === accountId)?.openingCents ?? 0;
  return accountId === 'card' ? openingCents - moved : openingCents + moved;
}
