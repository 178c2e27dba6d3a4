// What a household spends that is no bill: habits, odd purchases, friends, fees and double charges.
import { type Day, shiftDay } from '../../days';
import type { MovementCategory } from '../../movements/api';
import { checks } from './bills';
import { asWritten, type Diary, type Party } from './diary';
import type { Truth } from './types';

const TRADES: [string[], MovementCategory, number, number][] = [
  [['Noodles', 'Grill', 'Tacos', 'Kitchen', 'House', 'Table', 'Corner'], 'eatingOut', 9, 70],
  [['Books', 'Hardware', 'Outfitters', 'Goods', 'Supply', 'Trading', 'Brothers'], 'shops', 6, 120],
  [['Pharmacy', 'Dental', 'Clinic'], 'health', 8, 120],
  [['Cinema', 'Lanes', 'Hall'], 'fun', 12, 60],
  [['Parking', 'Cab', 'Transit'], 'transport', 3, 30],
];
const PLACES = 110;

export function writeSpending(diary: Diary, store: Party): void {
  const { dice, options } = diary;
  const usualAccount = () => dice.pick(['card', 'card', 'checking'] as const);
  const spend = (party: Party, date: Day, cents: number, accountId = usualAccount(), truth: Truth = 'spending') =>
    diary.write(party, { accountId, amountCents: -cents, date, truth });
  const habit = (likelihood: number, party: Party, step: () => number, cents: () => number): void => {
    const accountId = usualAccount();
    if (dice.chance(likelihood)) for (const day of diary.days(step)) spend(party, day, cents(), accountId);
  };
  const shop = (trades: string[], category: MovementCategory) => diary.business(trades, category, 'card');
  const weekly = () => dice.pick([7, 7, 7, 7, 7, 6, 8, 14]);
  const [coffee, pizza, haircut] = [dice.whole(14, 24) * 25, dice.cents(18, 34), dice.whole(20, 45) * 100];

  habit(1, shop(['Grocer', 'Market', 'Farms'], 'groceries'), weekly, () => dice.cents(55, 150));
  habit(
    0.4,
    shop(['Wholesale', 'Depot'], 'groceries'),
    () => dice.whole(18, 42),
    () => dice.cents(70, 240),
  );
  habit(
    0.7,
    shop(['Cafe', 'Roasters', 'Bean'], 'eatingOut'),
    () => dice.pick([1, 1, 1, 2, 3, 4]),
    () => coffee + dice.pick([0, 0, 0, 325]),
  );
  habit(
    0.7,
    shop(['Fuel', 'Stop'], 'fuel'),
    () => dice.whole(6, 13),
    () => (dice.chance(0.3) ? 4000 : dice.cents(28, 58)),
  );
  habit(
    0.3,
    shop(['Pizza', 'Diner'], 'eatingOut'),
    () => dice.pick([7, 7, 14, 21]),
    () => (dice.chance(0.6) ? pizza : dice.cents(15, 45)),
  );
  habit(
    0.4,
    shop(['Barbers', 'Salon'], 'services'),
    () => dice.whole(24, 58),
    () => haircut + dice.pick([0, 0, 300, 500]),
  );
  habit(
    1,
    store,
    () => dice.whole(1, 16),
    () => (dice.chance(0.3) ? dice.whole(5, 30) * 100 - 1 : dice.cents(6, 90)),
  );

  const machine = asWritten('cash', () => `ATM WITHDRAWAL ${dice.digits(6)} MAIN ST`);
  const cashStep = dice.pick([() => 14, () => dice.whole(5, 40)]);
  for (const day of diary.days(cashStep)) spend(machine, day, dice.pick([4000, 6000, 6000]), 'checking', 'cash');
  for (const day of diary.days(() => dice.whole(20, 150)))
    spend(checks(diary), day, dice.whole(4, 40) * 500, 'checking');
  const app = asWritten('transfer', () => (options.rawText ? `VENMO PAYMENT ${dice.digits(10)}` : 'Venmo'));
  for (const day of diary.days(() => dice.whole(3, 35))) {
    spend(app, day, dice.pick([1, 1, -1]) * dice.whole(2, 14) * 500, 'checking', 'friend');
  }
  for (const day of diary.days(() => dice.whole(60, 300))) {
    const [text, cents] = dice.pick([
      ['OVERDRAFT FEE', 3500],
      ['NON-NETWORK ATM FEE', 300],
      ['FOREIGN TRANSACTION FEE', 142],
    ] as const);
    spend(
      asWritten('fee', () => text),
      day,
      cents,
      'checking',
      'fee',
    );
  }

  const places = Array.from({ length: PLACES }, () => {
    const [trades, category, least, most] = dice.pick(TRADES);
    const usual = dice.cents(least, most);
    const price = () => (dice.chance(0.12) ? usual : Math.round(usual * (0.5 + dice.fraction())));
    return { party: shop(trades, category), price };
  });
  for (const day of diary.days(() => 1)) {
    for (let left = options.purchasesADay * 2 * dice.fraction(); dice.chance(left); left--) {
      const { party, price } = dice.pick(places.slice(0, Math.ceil(PLACES * dice.fraction() ** 1.5) || 1));
      const [cents, accountId] = [price(), usualAccount()];
      spend(party, day, cents, accountId);
      if (cents >= 2000 && dice.chance(0.006))
        spend(party, shiftDay(day, dice.whole(0, 1)), cents, accountId, 'duplicate');
      else if (party.category === 'shops' && dice.chance(0.04))
        spend(party, shiftDay(day, dice.whole(3, 14)), -cents, accountId, 'refund');
    }
  }
}
