// The invented banks. A habit is something that happens on an account again and again.
import type { AccountType } from '../../core/accounts/api';

export interface PracticeAccount {
  key: string;
  name: string;
  mask: string;
  type: AccountType;
  /** What it held, or owed, before its history starts. */
  openingCents: number;
}

export interface Habit {
  account: string;
  merchant: string;
  /** An exact amount, or the two ends of a range. */
  cents: number | [number, number];
  /** Days of the month, or a gap in days and how many days before the link day it last happened. */
  on: number[] | { every: number; last: number };
  /** It began at most `from` days before the link day, and ended at least `to` days before it. */
  daysAgo?: { from?: number; to?: number };
  /** The account on which the same money arrives. */
  into?: string;
}

export interface PracticeBank {
  id: string;
  name: string;
  accounts: PracticeAccount[];
  habits: Habit[];
  /** Each month, what the card owed when its statement closed is paid from this account. */
  cardPaidFrom?: string;
  unavailable?: boolean;
}

const account = (key: string, name: string, mask: string, type: AccountType, dollars: number): PracticeAccount => ({
  key,
  name,
  mask,
  type,
  openingCents: Math.round(dollars * 100),
});

export const PRACTICE_BANKS: PracticeBank[] = [
  {
    id: 'pine',
    name: 'Pine Bank',
    accounts: [
      account('checking', 'Everyday Checking', '4821', 'checking', 1480.45),
      account('card', 'Maple Card', '7730', 'creditCard', 214.6),
      account('savings', 'Rainy Day', '1958', 'savings', 4200),
    ],
    cardPaidFrom: 'checking',
    habits: [
      { account: 'checking', merchant: 'Alder Payroll', cents: 1_320_00, on: { every: 14, last: 5 } },
      { account: 'checking', merchant: 'Cedar Rent', cents: -1_150_00, on: [1] },
      { account: 'checking', merchant: 'Glow Electric', cents: [-68_00, -124_00], on: [14] },
      { account: 'checking', merchant: 'Little Acorns', cents: -65_00, on: { every: 7, last: 3 } },
      { account: 'checking', merchant: 'Fir Insurance', cents: -486_00, on: { every: 182, last: 156 } },
      { account: 'checking', merchant: 'Wren Mobile', cents: -45_00, on: [20] },
      { account: 'checking', merchant: 'Larch Student Loan', cents: -210_00, on: [26] },
      { account: 'checking', merchant: 'Transfer to Rainy Day', cents: -200_00, on: [16], into: 'savings' },
      { account: 'checking', merchant: 'Fernway Market', cents: [-58_00, -112_00], on: { every: 8, last: 2 } },
      { account: 'card', merchant: 'Moonlit Movies', cents: -10_99, on: [9], daysAgo: { to: 71 } },
      { account: 'card', merchant: 'Moonlit Movies', cents: -12_99, on: [9], daysAgo: { from: 70 } },
      { account: 'card', merchant: 'Fern Gym', cents: -29_00, on: [3], daysAgo: { from: 500, to: 140 } },
      { account: 'card', merchant: 'Songbird Music', cents: -10_99, on: [23] },
      { account: 'card', merchant: 'Juniper Cafe', cents: [-4_25, -9_80], on: { every: 8, last: 0 } },
      { account: 'card', merchant: 'Lantern Noodles', cents: [-24_00, -62_00], on: { every: 11, last: 1 } },
      { account: 'card', merchant: 'Ridge Fuel', cents: [-31_00, -48_00], on: { every: 12, last: 9 } },
      { account: 'card', merchant: 'Birch Books', cents: [-14_00, -38_00], on: { every: 25, last: 13 } },
      { account: 'card', merchant: 'Willow Pharmacy', cents: [-8_00, -27_00], on: { every: 19, last: 17 } },
      { account: 'savings', merchant: 'Interest', cents: [11_20, 13_90], on: [28] },
    ],
  },
  {
    id: 'harbor',
    name: 'Harbor Light Credit Union',
    accounts: [
      account('checking', 'Household Checking', '3306', 'checking', 940.18),
      account('savings', 'Holiday Fund', '6142', 'savings', 760),
    ],
    habits: [
      { account: 'checking', merchant: 'Tidewater Tutoring', cents: [180_00, 260_00], on: [5, 19] },
      { account: 'checking', merchant: 'Clearbrook Water', cents: [-32_00, -41_00], on: [11] },
      { account: 'checking', merchant: 'Heron Internet', cents: -55_00, on: [17] },
      { account: 'checking', merchant: 'Transfer to Holiday Fund', cents: -75_00, on: [21], into: 'savings' },
      { account: 'checking', merchant: 'Saturday Farm Stand', cents: [-16_00, -44_00], on: { every: 9, last: 3 } },
    ],
  },
  {
    id: 'summit',
    name: 'Summit Trail Cards',
    accounts: [account('card', 'Trail Rewards Card', '9054', 'creditCard', 96.3)],
    habits: [
      { account: 'card', merchant: 'Payment received', cents: 120_00, on: [12] },
      { account: 'card', merchant: 'Boulder Gym', cents: -39_00, on: [3] },
      { account: 'card', merchant: 'Metro Loop', cents: -20_00, on: { every: 10, last: 4 } },
      { account: 'card', merchant: 'Acorn Hardware', cents: [-18_00, -52_00], on: { every: 23, last: 11 } },
    ],
  },
  {
    id: 'meadow',
    name: 'Meadowlark Investing',
    accounts: [
      account('cash', 'Spare Cash', '2287', 'checking', 410),
      account('fund', 'Long View Fund', '5519', 'investment', 12_480.72),
    ],
    habits: [
      { account: 'cash', merchant: 'Dividend', cents: [52_00, 68_00], on: [8] },
      { account: 'cash', merchant: 'Transfer to Long View Fund', cents: -50_00, on: [10], into: 'fund' },
    ],
  },
  { id: 'foggy', name: 'Foggy Hollow Savings', accounts: [], habits: [], unavailable: true },
];

export const practiceBank = (id: string | null | undefined): PracticeBank | undefined =>
  PRACTICE_BANKS.find((bank) => bank.id === id);
