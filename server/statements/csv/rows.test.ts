import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, table } from '../testing/files';

const centsOf = async (...lines: string[]) =>
  (await read(table(...lines), 'checking')).rows.map(({ amountCents }) => amountCents);

test('a dated total is no transaction, and a shop called Total is one', async () => {
  const rows = ['Date,Description,Amount', '3/1/27,ALDER PAYROLL,500.00', '3/2/27,FERN GYM,-29.00'];
  assert.deepEqual(await centsOf(...rows, '3/9/27,Total,471.00'), [500_00, -29_00]);
  assert.deepEqual(await centsOf(...rows, '3/9/27,Total,-7.00'), [500_00, -29_00, -7_00]);
});

test('a declined row needs no date', async () => {
  const rows = ['Date,Description,Amount,State', ',BIRCH BOOKS,-9.00,DECLINED', '3/2/27,FERN GYM,-29.00,COMPLETED'];
  assert.deepEqual(await centsOf(...rows), [-29_00]);
});

test('a column of whole dollars is money, and one of check numbers is not', async () => {
  const rows = ['Date,Serial,Payee,Payment,Deposit', '3/1/27,,ALDER PAYROLL,,500', '3/2/27,,FERN GYM,29.5,'];
  assert.deepEqual(await centsOf(...rows, '3/3/27,1042,CEDAR RENT,800,'), [500_00, -29_50, -800_00]);
});
