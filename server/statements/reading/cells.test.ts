import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAmount } from './amounts';
import { readDateCell } from './dates';

test('amounts are read as banks and spreadsheets write them, and nothing else is', () => {
  const amounts = {
    '1,200.50': 1200_50,
    '($800.00)': -800_00,
    '-$1.00': -1_00,
    '$-1.00': -1_00,
    '- $12.01': -12_01,
    '45.00-': -45_00,
    '−2.90': -2_90,
    '1.200,50': 1200_50,
    '1 200.5': 1200_50,
    '.47': 47,
    '1,200': 1200_00,
    '12.3400': 12_34,
    '-45.099999999999994': -45_10,
    '5.00 USD': 5_00,
  };
  for (const [text, cents] of Object.entries(amounts)) assert.equal(readAmount(text), cents, text);
  for (const text of [
    '',
    '1e3',
    '12abc',
    '1.2.3',
    '1.200',
    '1 0',
    '--5',
    '-5-',
    '1,23,456',
    'NaN',
    '999999999.00',
    '€5.00',
  ]) {
    assert.equal(readAmount(text), null, text);
  }
});

test('a date keeps its day, however it is written', () => {
  const ways = [
    '3/9/27',
    '03-09-2027',
    '2027/03/09',
    '20270309',
    '2027-03-09T23:30:00-08:00',
    'Mar 9, 2027',
    '09-Mar-27',
    'Tue, 3/9/2027 11:59 PM',
    '46455',
  ];
  for (const text of ways) assert.equal(readDateCell(text, 'monthFirst'), '2027-03-09', text);
  for (const text of ['02/30/2027', '3/9', '3/9/202', 'soon'])
    assert.equal(readDateCell(text, 'monthFirst'), null, text);
});
