import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../days';
import { aMovement } from '../inbox/testing/builders';
import { generateHousehold } from '../testing/household';
import type { Movement } from './api';
import { type OwnAccounts, pairTransfers } from './transfers';

const ACCOUNTS: OwnAccounts = new Map([
  ['checking', { name: 'Everyday Checking', mask: '4821', type: 'checking', bankName: 'Pine Bank' }],
  ['card', { name: 'Maple Card', mask: '7730', type: 'creditCard', bankName: 'Pine Bank' }],
  ['savings', { name: 'Rainy Day', mask: '0917', type: 'savings', bankName: 'Alder Savings' }],
]);
const day = (offset: number) => shiftDay('2027-03-10', offset);
const out = (merchant: string, more: Partial<Movement> = {}) =>
  aMovement({ id: merchant, merchant, amountCents: -60_00, ...more });
const into = (accountId: string, merchant: string, more: Partial<Movement> = {}) =>
  out(merchant, { accountId, amountCents: 60_00, ...more });
const pairs = (...sides: Movement[]) =>
  pairTransfers(sides, ACCOUNTS).map(({ outflow, inflow }) => `${outflow.id} > ${inflow.id}`);

test('two sides that read as a transfer or a card payment are one', () => {
  const transfers = [
    [out('Transfer to Rainy Day'), into('savings', 'Transfer in', { date: day(5) })],
    [out('ONLINE TRANSFER TO SAV 0917 REF IB0GYK'), into('savings', 'Deposit', { date: day(-5) })],
    [out('ALDER SAVINGS ACH'), into('savings', 'TRANSFER FROM CHECKING')],
    [out('Pine', { category: 'transfer' }), into('savings', 'Alder', { category: 'transfer' })],
    [out('PINE BANK EPAY'), into('card', 'PAYMENT - THANK YOU')],
    [out('Online Transfer'), into('card', 'Payment Received')],
    [out('Withdrawal to Rainy Day XXXX0917'), into('savings', 'Deposit from Everyday Checking XXXX4821')],
    [out('CARDMEMBER SERV WEB PYMT'), into('card', 'AUTO PAYMENT - THANKS')],
    [out('BARCLAYCARD US DES:CREDITCARD ID:1'), into('card', 'Payment Received')],
    [out('APPLECARD GSBANK PAYMENT'), into('card', 'ACH DEPOSIT INTERNET TRANSFER FROM ACCOUNT ENDING IN 4821')],
  ];
  assert.deepEqual(
    transfers.filter((sides) => pairs(...sides).length !== 1),
    [],
  );
});

test('equal amounts alone, a friend, a refund, one account or six days are not', () => {
  const others = [
    [out('Lantern Noodles', { accountId: 'card' }), into('checking', 'Transfer from Sam')],
    [out('Pine Street Deli'), into('savings', 'Transfer in')],
    [out('Transfer to Sam'), into('savings', 'Transfer from Jo')],
    [out('Transfer to Sam'), into('savings', 'Transfer from Bill')],
    [out('Zelle Transfer'), into('savings', 'Transfer in')],
    [out('Withdrawal'), into('savings', 'Deposit')],
    [out('ATM withdrawal'), into('savings', 'Transfer in')],
    [out('Maple Card Payment'), into('card', 'Birch Books')],
    [out('Maple Card Payment'), into('savings', 'Transfer in')],
    [out('Wren Mobile Payment'), into('card', 'Payment Received')],
    [out('Online Transfer'), into('checking', 'Transfer in')],
    [out('Online Transfer'), into('savings', 'Transfer in', { date: day(6) })],
    [out('Online Transfer'), into('savings', 'Transfer in', { amountCents: 60_01 })],
  ];
  assert.deepEqual(
    others.flatMap((sides) => pairs(...sides)),
    [],
  );
});

test('each side pairs once: with the one that names it, and then with the nearest', () => {
  const named = pairs(
    out('Online Transfer'),
    out('Transfer to Rainy Day', { date: day(-2) }),
    into('savings', 'Transfer in'),
  );
  assert.deepEqual(named, ['Transfer to Rainy Day > Transfer in']);
  const sides = [0, 3].flatMap((at) => [
    out('Online Transfer', { id: `out ${at}`, date: day(at) }),
    into('savings', 'Transfer in', { id: `in ${at + 2}`, date: day(at + 2) }),
  ]);
  assert.deepEqual(pairs(...sides), ['out 0 > in 2', 'out 3 > in 5']);
});

test('in generated households every transfer is found, and nothing else', () => {
  for (let seed = 1; seed <= 20; seed++) {
    const { accounts, movements } = generateHousehold(seed, { days: 365 });
    const own = new Map(accounts.map((account) => [account.id, { ...account, mask: null }]));
    const found = pairTransfers(movements, own).map(({ outflow, inflow }) => `${outflow.id} ${inflow.id}`);
    const planted = movements.filter(({ otherSideId, amountCents }) => otherSideId && amountCents < 0);
    assert.deepEqual(found.sort(), planted.map(({ id, otherSideId }) => `${id} ${otherSideId}`).sort(), `seed ${seed}`);
  }
});
