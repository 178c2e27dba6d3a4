import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../../core/testing/seeded';
import { Refused } from '../http/refusals';
import { FORMATS, type Line, read } from './testing/files';
import { keeperFor, keptAccount } from './testing/keeper';
import { ledgers } from './testing/ledgers';

const CHECKING_FORMATS = Object.values(FORMATS).filter(({ type }) => type === 'checking');
const told = (lines: Line[]) => lines.map(({ date, text, cents }) => `${date} ${text} ${cents}`).sort();

/** Each starts with a day and may stop partway through one, as a download made at noon does. Together they cover all. */
function cutsOf(lines: Line[]) {
  const starts = lines.flatMap(({ date }, index) => (lines[index - 1]?.date === date ? [] : [index]));
  const overhang = fc.record({ before: fc.nat(3), after: fc.nat(6), format: fc.constantFrom(...CHECKING_FORMATS) });
  return fc.subarray(starts.slice(1), { maxLength: Math.min(3, starts.length - 1) }).chain((breaks) =>
    fc.array(overhang, { minLength: breaks.length + 1, maxLength: breaks.length + 1 }).chain((overhangs) => {
      const cuts = overhangs.map(({ before, after, format }, index) => {
        const start = starts[Math.max(0, starts.indexOf(breaks[index - 1] ?? 0) - before)];
        return { format, lines: lines.slice(start, (breaks[index] ?? lines.length) + after) };
      });
      return fc.shuffledSubarray(cuts, { minLength: cuts.length }).map((shuffled) => ({ lines, cuts: shuffled }));
    }),
  );
}

test('overlapping cuts of a ledger, in any order and format, give that ledger, and undoing one leaves the rest', async (t) => {
  const { server, me } = await keeperFor(t);
  await fc.assert(
    fc.asyncProperty(ledgers(2000_00).chain(cutsOf), async ({ lines, cuts }) => {
      const account = await keptAccount(server, me);
      const stored = async () =>
        (await account.rows()).map(({ date, merchant, amountCents }) => `${date} ${merchant} ${amountCents}`).sort();
      try {
        const outcomes = [];
        for (const [index, cut] of cuts.entries())
          outcomes.push(await account.take(cut.format.write(cut.lines), { importId: `i${index}` }));
        assert.deepEqual(await stored(), told(lines));
        const endsADay = ({ lines: some }: (typeof cuts)[number]) =>
          lines[lines.indexOf(some.at(-1)!) + 1]?.date !== some.at(-1)!.date;
        const balanced = cuts.filter(({ format }) => format.hasBalance);
        if (balanced.length && balanced.every(endsADay) && outcomes.at(-1)!.balance)
          assert.equal(await account.balance(), lines.at(-1)!.balance);

        await account.undo('i0');
        assert.deepEqual(
          await stored(),
          told(lines.filter((line) => cuts.slice(1).some((cut) => cut.lines.includes(line)))),
        );
      } finally {
        await me.call('DELETE', `/accounts/${account.id}`);
      }
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

const damage = fc.record({
  at: fc.nat(),
  drop: fc.oneof(fc.nat(3), fc.nat(2000)),
  put: fc.oneof(
    fc.constantFrom('', '"', ',', '\n', '\0', '<', '</OFX>', '&#0;', '&#xD800;', '-', '.', '9999999999'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  ),
});
const mangledFiles = fc
  .tuple(ledgers(2000_00), fc.constantFrom(...Object.values(FORMATS)), fc.array(damage, { minLength: 1, maxLength: 3 }))
  .map(([lines, format, damages]) =>
    damages.reduce((file, { at, drop, put }) => {
      const place = at % (file.length + 1);
      return file.slice(0, place) + put + file.slice(place + drop);
    }, format.write(lines)),
  );

test('a mangled file is read or refused, and never throws anything else', () =>
  fc.assert(
    fc.asyncProperty(mangledFiles, (file) =>
      read(file).then(
        () => true,
        (error: unknown) => error instanceof Refused || Promise.reject(error),
      ),
    ),
    { ...SEEDED, numRuns: 1500 },
  ));

test('a mangled file is imported whole or not at all', async (t) => {
  const { account } = await keeperFor(t);
  await fc.assert(
    fc.asyncProperty(mangledFiles, async (file) => {
      const { status, body } = await account.send(file, { importId: 'tried' });
      assert.ok(status === 200 || status === 400, `${status}`);
      assert.equal((await account.rows()).length, status === 200 ? body.added : 0);
      if (status === 200) await account.undo('tried');
    }),
    { ...SEEDED, numRuns: 80 },
  );
});
