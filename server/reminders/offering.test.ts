import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dinner } from './testing/dinner';

test('pay, interest, the member’s own transfers and a shop’s refund are never offered as a person’s', async (t) => {
  const { bank, remind, offered } = await dinner(t);
  const rent = await bank.addOne('Oakwood', -900_00);
  await remind({ fromWhom: 'Sam' }, rent);
  const earlier = (merchant: string, amountCents: number, ...dates: string[]) =>
    bank.add(...dates.map((date) => ({ merchant, amountCents, date })));
  await earlier('BIRCH LABS', 880_00, '2027-02-10', '2027-02-24');
  await earlier('Zelle from Jo', 900_00, '2027-01-10', '2027-02-10');
  await earlier('WREN SHOES #12 PORTLAND OR', -950_00, '2026-06-01');
  for (const merchant of ['Venmo', 'Zelle to Lee', 'Acme', 'Al Coffee']) await earlier(merchant, -12_00, '2027-02-01');

  const never = [
    'BIRCH LABS',
    'ALDER PAYROLL',
    'Interest paid',
    'Transfer from Savings',
    'Online Transfer 0310',
    'Transfer from Rainy Day',
    'Wren Shoes',
    'Credit Voucher Wren Shoes',
    'Deposit from Savings',
    'Dividend',
  ];
  const fromPeople = [
    'Zelle from Jo',
    'Venmo',
    'Zelle from Lee',
    'Transfer from Bill',
    'Transfer from David',
    'Check from Al',
    'ACME PAYROLL EXPENSE REIMB',
  ];
  await bank.add(
    ...[...never, ...fromPeople].map((merchant) => ({ merchant, amountCents: 900_00 })),
    { merchant: 'Payment thank you', amountCents: 900_00, accountId: bank.card },
    { merchant: 'Mobile deposit', amountCents: 900_00, category: 'transfer' },
  );
  assert.deepEqual((await offered()).flat().sort(), [...fromPeople, 'Mobile deposit'].sort());
});

test('a deposit from between a charge’s hold and its posting is offered, also to a reminder set later', async (t) => {
  const { bank, remind, offered } = await dinner(t);
  const hold = await bank.addOne('Harbor Grill', -40_00, { date: '2027-03-06', pending: true });
  await bank.addOne('Sam, before', 5_00, { date: '2027-03-05' });
  await bank.addOne('Sam, between', 5_00, { date: '2027-03-06' });
  await bank.amend(hold, { date: '2027-03-08', pending: 0 });
  await bank.amend(hold, { date: '2027-03-09' });
  const reply = await remind({ fromWhom: 'Sam' }, hold);
  assert.deepEqual([reply.likelyRepayments.length, await offered()], [1, [['Sam, between']]]);
});
