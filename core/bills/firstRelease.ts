// The first release stored no ties and worked them out on each read. An upgrade does that one last time, by its rules.
import { isSpendingType } from '../accounts/counting';
import { type Day, daysApart, earlierDay, laterDay, monthOf, shiftDay, shiftMonth } from '../days';
import { compareText, foldText, remembering, sharesWord } from '../text';
import type { MatchedAccount } from './matchingRound';
import { isInRange } from './reach';
import { type Arrived, type BillRecord, copyOf, isWithinOnePercent, type Moment, newTie, paymentsOn } from './records';
import { dateOfTurn, rhythmDates } from './schedule';

const DAYS_WAITED = 10;
const FILLERS = new Set(
  `the and for from with payment payments pay paid pmt pymt autopay bill bills billpay monthly recurring online
   purchase debit pos ach ppd web inc llc ltd corp com www`.split(/\s+/),
);

const wordsOf = remembering((name: string): ReadonlySet<string> => {
  const folded = foldText(name).replace(/\b(?:debit|check) ?card\b/g, ' ');
  const words = `${folded} ${folded.replaceAll("'", '')}`.match(/\p{L}{3,}/gu) ?? [];
  return new Set(words.filter((word) => !FILLERS.has(word)));
});

/** The earliest day on which one of these bills could have been paid. */
export function earliestPayment(records: readonly BillRecord[], today: Day): Day {
  const first = records.reduce((day, { terms }) => earlierDay(day, terms.addedOn), today);
  return shiftDay(`${shiftMonth(monthOf(first), -1)}-01`, -7);
}

/** Its amounts count as typed just now, so that no earlier payment changes them. */
export function upgradeRecords(
  before: readonly BillRecord[],
  accounts: readonly MatchedAccount[],
  movements: readonly Arrived[],
  now: Moment,
): BillRecord[] {
  const spendingIds = new Set(accounts.flatMap(({ id, type }) => (isSpendingType(type) ? id : [])));
  const records = before.map(({ terms, ...rest }) => {
    const waitsFrom = laterDay(terms.addedOn, shiftDay(now.today, -DAYS_WAITED));
    return copyOf({ ...rest, terms: { ...terms, waitsFrom, typed: { ...terms.typed, ...now } } });
  });
  const present = new Set(movements.map(({ id }) => id));
  const named = records.flatMap(({ ties }) =>
    ties.filter(({ role, payment }) => role === 'pays' && present.has(payment.id ?? '')),
  );
  const taken = new Set(named.map(({ payment }) => payment.id));

  const pairs = records.flatMap((record) => pairsOf(record, spendingIds, movements));
  pairs.sort(
    (one, other) =>
      Number(other.byName) - Number(one.byName) ||
      one.daysOff - other.daysOff ||
      one.centsOff - other.centsOff ||
      compareText(one.dueDate, other.dueDate) ||
      compareText(one.record.terms.id, other.record.terms.id) ||
      compareText(one.row.date, other.row.date) ||
      compareText(one.row.id, other.row.id),
  );
  for (const { record, row, dueDate, byName } of pairs) {
    if (taken.has(row.id) || paymentsOn(record.ties, dueDate).some(({ payment }) => present.has(payment.id ?? '')))
      continue;
    taken.add(row.id);
    record.ties.push(newTie(row, { dueDate, basis: byName ? 'name' : 'kept', dueCents: record.terms.typed.cents }));
  }
  return records;
}

function pairsOf(record: BillRecord, spendingIds: ReadonlySet<string>, movements: readonly Arrived[]) {
  const { name, typed, accountId, schedule, addedOn } = record.terms;
  return movements.flatMap((row) => {
    if (!isWithinOnePercent(-row.amountCents, typed.cents)) return [];
    const byName = sharesWord(wordsOf(name), wordsOf(row.merchant));
    if (!(accountId ? row.accountId === accountId : byName && spendingIds.has(row.accountId))) return [];
    const first = row.date < addedOn ? dateOfTurn(schedule, -1) : schedule.from;
    const isRuledOut = (dueDate: Day): boolean =>
      record.marks.get(dueDate) === 'skipped' ||
      record.ties.some((tie) => tie.role === 'rejected' && tie.dueDate === dueDate && tie.payment.id === row.id);
    return rhythmDates(schedule, laterDay(first, shiftDay(row.date, -DAYS_WAITED)), shiftDay(row.date, 31))
      .filter((dueDate) => isInRange('month', dueDate, row.date) && !isRuledOut(dueDate))
      .map((dueDate) => {
        const [daysOff, centsOff] = [daysApart(dueDate, row.date), Math.abs(typed.cents + row.amountCents)];
        return { record, row, dueDate, byName, daysOff, centsOff };
      });
  });
}
