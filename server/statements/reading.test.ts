import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { AccountType } from '../../core/accounts/api';
import { SEEDED } from '../../core/testing/seeded';
import { Refused } from '../http/refusals';
import { OpenQuestion } from './reading/asker';
import { FORMATS, read, sample, table } from './testing/files';
import { ledgers } from './testing/ledgers';

const PLAIN = 'Date,Description,Amount';

const centsOf = async (...given: Parameters<typeof read>) =>
  (await read(...given)).rows.map(({ amountCents }) => amountCents);

async function refusal(file: string | Uint8Array, type: AccountType = 'checking') {
  const error = await read(file, type).then(
    () => assert.fail('It was read.'),
    (thrown: unknown) => thrown,
  );
  assert.ok(error instanceof Refused, String(error));
  return {
    ...error.refusal,
    status: error.status,
    asks: error instanceof OpenQuestion ? error.question.name : undefined,
  };
}

for (const [name, format] of Object.entries(FORMATS)) {
  test(`${name} is read with no question`, () =>
    fc.assert(
      fc.asyncProperty(ledgers(format.type === 'creditCard' ? -40_000_00 : 2000_00), async (lines) => {
        const { rows, closing } = await read(format.write(lines), format.type);
        const told = rows.map(({ date, merchant, amountCents }) => `${date} ${merchant} ${amountCents}`);
        assert.deepEqual(told.sort(), lines.map(({ date, text, cents }) => `${date} ${text} ${cents}`).sort());
        // Rows of one day that cancel out can leave it open which came last.
        const couldBeOpen = lines[0]!.date === lines.at(-1)!.date && !closing;
        if (!couldBeOpen) assert.equal(closing?.cents, format.hasBalance ? lines.at(-1)!.balance : undefined);
      }),
      { ...SEEDED, numRuns: 40 },
    ));
}

test('dates are month first unless the file shows otherwise, and never both', async () => {
  const datesOf = async (...dates: string[]) =>
    (await read(table(PLAIN, ...dates.map((date) => `${date},FERN GYM,-29.00`)))).rows.map(({ date }) => date);
  assert.deepEqual(await datesOf('01/02/2027', '02/03/2027'), ['2027-01-02', '2027-02-03']);
  assert.deepEqual(await datesOf('01/02/2027', '25/02/2027'), ['2027-02-01', '2027-02-25']);
  assert.match((await refusal(table(PLAIN, '02/25/2027,A,-1.00', '25/02/2027,B,-1.00'))).message, /line 3/);
  assert.equal((await refusal(table(PLAIN, '05/03/2027,A,-1.00', '09/03/2027,B,-1.00'))).asks, 'dates');
});

test('a file saved again by Windows or a spreadsheet reads the same', async () => {
  for (const name of ['checking.csv', 'card.csv', 'two-columns.csv']) {
    const file = sample(name);
    const seen = async (bytes: string | Uint8Array) => JSON.stringify(await read(bytes));
    const [headings, ...rows] = file.trim().split('\n');
    const savings = [
      `\ufeff${file.replaceAll('\n', '\r\n')}`,
      file.replaceAll('\n', '\r'),
      Buffer.from(`\ufeff${file.replace(/,(?! )/g, '\t')}`, 'utf16le'),
      `sep=;\nMy account;;\n;;\n${file.replace(/,(?! )/g, ';')};;\n`,
      table(headings!.toUpperCase(), ...rows.flatMap((row) => [row, ',,,']), headings!, 'Total,,1.00,'),
      file.replace(/\.00\b/g, ''),
    ];
    for (const saved of savings) assert.equal(await seen(saved), await seen(file), `${name}: ${saved}`);
  }
});

test('the sign of spending comes from what the file shows, and is otherwise asked', async () => {
  const bought = '03/01/2027,ORCHID FLORIST,60.00';
  assert.deepEqual(
    await centsOf(table(PLAIN, bought, '03/02/2027,ONLINE PAYMENT - THANK YOU,-60.00'), 'creditCard'),
    [-60_00, 60_00],
  );
  const open = table(PLAIN, bought, '03/02/2027,BIRCH BOOKS,-20.00');
  assert.equal((await refusal(open, 'creditCard')).asks, 'spending');
  assert.deepEqual(await centsOf(open, 'creditCard', { spending: 'positive' }), [-60_00, 20_00]);
  assert.deepEqual(await centsOf(open, 'checking'), [60_00, -20_00]);
  assert.equal((await refusal(table(PLAIN, bought))).asks, 'spending');
  assert.deepEqual(await centsOf(table(`${PLAIN},Balance`, '03/01/2027,SAM,40.00,140.00'), 'checking'), [40_00]);
  assert.equal(
    (await refusal(table(PLAIN, '03/01/2027,CORNER GROCER,42.10', '03/02/2027,ALDER PAYROLL,-900.00'))).asks,
    'spending',
  );
  assert.match(
    (await refusal(table(PLAIN, '03/01/2027,CORNER GROCER,42.10', '03/02/2027,ALDER PAYROLL,900.00'))).message,
    /which rows are money in/,
  );

  const unsigned = (first: string) =>
    table(
      `${PLAIN},Balance`,
      `03/01/2027,${first},60.00,940.00`,
      '03/02/2027,BIRCH,20.00,920.00',
      '03/03/2027,SAM,5.00,925.00',
      '03/04/2027,FERN,9.00,916.00',
    );
  assert.deepEqual(await centsOf(unsigned('ALDER PAYROLL'), 'checking'), [60_00, -20_00, 5_00, -9_00]);
  assert.match((await refusal(unsigned('ORCHID'))).message, /line 2: it doesn’t say/);
  const owing = table(
    `${PLAIN},Balance`,
    `${bought},160.00`,
    '03/02/2027,BIRCH,20.00,180.00',
    '03/03/2027,FERN,9.00,189.00',
  );
  await assert.rejects(read(owing), OpenQuestion);
  const { type, closing } = await read(owing, undefined, { spending: 'positive' });
  assert.deepEqual([type, closing?.cents], ['creditCard', -189_00]);
  assert.deepEqual(
    await centsOf(table(PLAIN, bought, '03/02/2027,BIRCH BOOKS,20.00 CR'), 'creditCard'),
    [-60_00, 20_00],
  );
  assert.deepEqual(
    await centsOf(
      table(`${PLAIN},Type`, '03/01/2027,A,-5.00,Debit', '03/02/2027,B,-7.00,Debit', '03/03/2027,B,7.00,Debit'),
    ),
    [-5_00, -7_00, 7_00],
  );
  assert.deepEqual(
    await centsOf(table('Date,Description,Debit,Credit', '03/01/2027,A,5.00,0.00', '03/02/2027,A,-5.00,')),
    [-5_00, 5_00],
  );
});

test('a card’s running balance is what is owed, whichever sign it has', async () => {
  for (const sign of ['', '-']) {
    const file = table(
      'Date,Description,Debit,Credit,Balance',
      `03/01/2027,A,5.00,,${sign}105.00`,
      `03/02/2027,B,,20.00,${sign}85.00`,
    );
    assert.equal((await read(file, 'creditCard')).closing?.cents, -85_00);
  }
});

test('a card is taken to be overpaid only where that cannot be its unused credit or its debt', async () => {
  const closingOf = async (...rows: string[]) =>
    (await read(table('Date,Description,Debit,Credit,Balance', ...rows), 'creditCard')).closing?.cents;
  assert.equal(await closingOf('03/01/2027,A,5.00,,4500.00', '03/02/2027,B,50.00,,4450.00'), undefined);
  assert.equal(await closingOf('03/01/2027,A,5.00,,105.00', '03/02/2027,B,,125.00,-20.00'), 20_00);
  const unsigned = sample('checking.ofx')
    .replaceAll('STMTRS', 'CCSTMTRS')
    .replace(/<TRNAMT>(-?)/g, (_, sign) => `<TRNAMT>${sign ? '' : '-'}`);
  assert.equal((await read(unsigned, 'creditCard', { spending: 'positive' })).closing, null);
});

test('headings in angle brackets and a weekday after the date are read, and a letter that is not UTF-8 is marked', async () => {
  const file = table(
    '<Date>,<Description>,<Withdrawal Amount>,<Deposit Amount>',
    '03/01/2027  Mon,JO\x92S CAF\xc9,-5.00,',
  );
  const { rows } = await read(Buffer.from(file, 'latin1'));
  assert.deepEqual(
    rows.map(({ date, merchant, amountCents }) => [date, merchant, amountCents]),
    [['2027-03-01', 'JO\ufffdS CAF\ufffd', -5_00]],
  );
});

test('the closing balance is found in any order of rows, and past rows that have none', async () => {
  const [headings, ...rows] = sample('checking.csv').trim().split('\n');
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(rows.slice(0, 5), { minLength: 5 }), async (shuffled) => {
      assert.deepEqual((await read(table(headings!, ...shuffled))).closing, { cents: 1287_45, date: '2027-03-05' });
    }),
    { ...SEEDED, numRuns: 60 },
  );
  const lateBlank = table(headings!, '03/09/2027,RIDGE FUEL,-38.40, ', ...rows.toReversed());
  assert.equal((await read(lateBlank)).closing?.cents, 1204_05);
});

test('pending rows are held, and scheduled, failed and empty ones are left out', async () => {
  const statuses = ['Scheduled Bill Pay', 'Pending', 'Declined', 'Posted'].map(
    (status) => `03/09/2027,A,-1.00,${status}`,
  );
  const { rows } = await read(table(`${PLAIN},Status`, ...statuses, '03/09/2027,A,0.00,Posted'));
  assert.deepEqual(
    rows.map(({ pending }) => pending),
    [true, false],
  );
});

test('stray quotes and commas in a description never shift an amount', async () => {
  const rows = [
    '03/01/2027,"Zelle for "rent"","-50.00","950.00"',
    '03/02/2027,"Zelle for "tea", thanks; Conf","-5.00","945.00"',
    '03/03/2027,BIRCH, INC,-20.00,925.00',
  ];
  assert.deepEqual(await centsOf(table(`${PLAIN},Balance`, ...rows)), [-50_00, -5_00, -20_00]);
  assert.match(
    (await refusal(table(`${PLAIN},Balance`, rows[0]!, '03/04/2027,RENT,-1,100.00,-150.00'))).message,
    /line 3/,
  );
  assert.match(
    (await refusal(table(`${PLAIN},Memo`, '03/01/2027,A,-5.00,', '03/04/2027,RENT,-1,100.00,'))).message,
    /line 3/,
  );
  assert.match((await refusal(table(PLAIN, '03/01/2027,"JOES,-5.00', '03/02/2027,BOBS",-6.00'))).message, /line 2/);
});

test('columns with no headings are told by what they hold, or asked about', async () => {
  const rows = [
    '03/01/2027,FERN GYM,-29.00,971.00',
    '03/02/2027,WREN MOBILE,-45.00,926.00',
    '03/03/2027,ALDER,74.00,1000.00',
  ];
  assert.equal((await read(table(...rows))).closing?.cents, 1000_00);
  const unrelated = table(
    'When,Who,One,Two',
    '03/01/2027,FERN GYM,-29.00,-3.50',
    '03/02/2027,WREN MOBILE,-45.00,-4.50',
  );
  assert.equal((await refusal(unrelated)).asks, 'amountColumn');
  assert.deepEqual(await centsOf(unrelated, 'checking', { amountColumn: '3' }), [-29_00, -45_00]);
});

test('a file of several accounts asks which', async () => {
  const ofx = sample('checking.ofx');
  const card = ofx
    .slice(ofx.indexOf('<STMTRS>'), ofx.indexOf('</STMTTRNRS>'))
    .replaceAll('STMTRS', 'CCSTMTRS')
    .replace('70014821', '5500009');
  const both = ofx.replace('</OFX>', `${card}</OFX>`);
  assert.equal((await refusal(both)).asks, 'account');
  assert.equal((await read(both, undefined, { account: 'Credit card …0009' })).type, 'creditCard');
  assert.equal(
    (await refusal(table(`${PLAIN},Account Name`, '03/01/2027,A,-1.00,Checking', '03/01/2027,B,-1.00,Savings'))).asks,
    'account',
  );
});

test('OFX keeps bare ampersands and brackets, and takes the ledger balance', async () => {
  const { rows, closing, mask } = await read(sample('checking.ofx').replace('WREN MOBILE', 'SAM <3 &amp; JO'));
  assert.deepEqual(
    rows.map(({ merchant }) => merchant),
    ['METRO LOOP', 'METRO LOOP', 'SAM <3 & JO', 'BIRCH & SONS'],
  );
  assert.deepEqual([closing, mask], [{ cents: 1224_20, date: '2027-03-10' }, '4821']);
});

test('no account number is kept beyond its last four digits', async () => {
  const texts = ['TRANSFER TO CHK 7001004821', 'CARD 4111 1111 1111 1234', 'FROM ACCT #7005555'];
  const { rows } = await read(table(PLAIN, ...texts.map((text) => `03/01/2027,${text},-1.00`)));
  assert.deepEqual(
    rows.map(({ merchant }) => merchant),
    ['TRANSFER TO CHK …4821', 'CARD …1234', 'FROM ACCT #…5555'],
  );
});

test('bad input is refused with its cause', async () => {
  const [csv, ofx] = [sample('checking.csv'), sample('checking.ofx')];
  const cases: [string | Uint8Array, RegExp][] = [
    ['%PDF-1.7\n', /PDF.*CSV, OFX/],
    [Buffer.from('PK\x03\x04\x14\0'), /spreadsheet.*CSV, OFX/],
    [Buffer.from('d0cf11e0a1b11ae10000', 'hex'), /spreadsheet/],
    ['<!doctype html><p>Sign in', /web page/],
    ['', /no transactions/],
    [`<OFX>${'<'.repeat(30_000)}`, /damaged/],
    [csv.replace('-6.75', '-6\0\0.75'), /damaged/],
    [table(PLAIN), /no transactions/],
    ['Dear member,\nthank you.\n', /column of dates/],
    [ofx.replace('USD', 'CAD'), /another currency \(CAD\)/],
    [ofx.replace('<FITID>2', '<CURRENCY><CURSYM>EUR</CURRENCY>'), /another currency/],
    [csv.replace('Amount', 'Amount (EUR)'), /another currency/],
    [csv.replace('-45.00', '-£45.00'), /another currency/],
    [table(`${PLAIN},Currency`, '03/01/2027,A,-1.00,CAD'), /another currency/],
    [ofx.slice(0, -20), /cut short/],
    [csv.slice(0, -4), /cut short, at line 7/],
    [csv.slice(0, -12), /cut short, at line 7/],
    [csv.slice(0, csv.indexOf(', RENT')), /cut short, at line 3/],
    [csv.replace('-6.75', 'six'), /line 4: “six”/],
    [csv.replace('03/01/2027', 'Monday'), /line 4: “Monday”/],
    [csv.replace('ALDER PAYROLL', '"ALDER\nPAYROLL"').replace('-6.75', ''), /line 5: it has no amount/],
    [ofx.replace('-45.00', '45,00,0'), /line 14/],
    [table('ID,Datetime,Note,Amount (total),Funding Source', '1,2027-03-01T09:00:00,Tea,- $4.00,Visa'), /Venmo/],
  ];
  for (const [file, cause] of cases) {
    const { status, message } = await refusal(file);
    assert.deepEqual([status, cause.test(message)], [400, true], `${cause}: ${message}`);
  }
  assert.equal((await refusal(`${PLAIN}\n${'3/1/27,A,-1\n'.repeat(101_000)}`)).status, 413);
});

test('a file longer than one window of the parser loses no row and counts its lines', async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => `03/01/2027,"SHOP ${index}\nSECOND LINE",-1.00`);
  assert.equal((await read(table(PLAIN, ...rows))).rows.length, 6000);
  assert.match((await refusal(table(PLAIN, ...rows, '03/01/2027,A,one'))).message, /line 12002/);
});
