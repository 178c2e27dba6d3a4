// Which hold a posting settles, when the bank does not say.
import { daysApart, shiftDay } from '../../core/days';
import { groupBy } from '../../core/groupBy';
import { compareText, shareWord } from '../../core/text';
import { type Charge, merchantKey, spanOf } from './charges';
import { mostPairs } from './pairing';
import { eachInTurns, slicesInTurns } from './turns';

/** How far a posting's date may be from its hold's. Any further, and it is another purchase. */
export const POSTING_DAYS = { before: 3, after: 10 };

const LARGEST_PERCENT = 130;
/** Like holds are weighed this many at a time, against the latest postings, so that the work stays near linear. */
const AT_ONCE = { holds: 50, postings: 200 };

interface Likeness {
  /** Only those with equal keys are compared. */
  keyOf(charge: Charge): string;
  fits(hold: Charge, posting: Charge): boolean;
}

const SAME_MERCHANT: Likeness = {
  keyOf: ({ accountId, merchant, amountCents }) => `${accountId} ${Math.sign(amountCents)} ${merchantKey(merchant)}`,
  fits(hold, posting) {
    const [held, posted] = [Math.abs(hold.amountCents), Math.abs(posting.amountCents)];
    return posted >= held && posted * 100 <= held * LARGEST_PERCENT;
  },
};

const SAME_AMOUNT: Likeness = {
  keyOf: ({ accountId, amountCents }) => `${accountId} ${amountCents}`,
  fits: (hold, posting) => shareWord(hold.merchant, posting.merchant),
};

const LIKENESSES = [SAME_MERCHANT, SAME_AMOUNT];

export const mayHavePostedAs = (hold: Charge, posting: Charge): boolean =>
  LIKENESSES.some(({ keyOf, fits }) => keyOf(hold) === keyOf(posting) && fits(hold, posting));

interface Leeway<Hold, Posting> {
  mayPair?(hold: Charge<Hold>, posting: Charge<Posting>): boolean;
  /** The bank took these back as it gave the postings, so they may have been held for any length of time. */
  justRemoved?: boolean;
}

/** Lower is likelier, compared from the left. */
function distance(hold: Charge, posting: Charge): number[] {
  const extra = Math.abs(posting.amountCents - hold.amountCents);
  return [Number(extra > 0), daysApart(hold.date, posting.date), extra];
}

const compareDistances = (one: number[], other: number[]): number =>
  one.reduce((order, value, index) => order || value - (other[index] ?? 0), 0);

const latestFirst = (one: Charge, other: Charge): number => compareText(other.date, one.date);

/** Pairs one to one, and takes the pairs out of both sets. Charges in them that are of the other kind are left alone. */
export async function pairHolds<Hold, Posting>(
  holds: Set<Charge<Hold>>,
  postings: Set<Charge<Posting>>,
  { mayPair, justRemoved }: Leeway<Hold, Posting> = {},
): Promise<[Hold, Posting][]> {
  const pairs: [Hold, Posting][] = [];
  const [daysBefore, daysAfter] = justRemoved ? [7, 365] : [POSTING_DAYS.before, POSTING_DAYS.after];

  function pairAmong(some: Charge<Hold>[], alike: Charge<Posting>[], { fits }: Likeness): void {
    const lastDay = shiftDay(spanOf(some)?.through ?? '', daysAfter);
    const near = alike.filter((posting) => posting.date <= lastDay && postings.has(posting)).slice(0, AT_ONCE.postings);
    const candidates = some.flatMap((hold) => {
      const [from, through] = [shiftDay(hold.date, -daysBefore), shiftDay(hold.date, daysAfter)];
      return near
        .filter((posting) => posting.date >= from && posting.date <= through && fits(hold, posting))
        .filter((posting) => mayPair?.(hold, posting) ?? true)
        .map((posting) => ({ pair: [hold, posting] as const, apart: distance(hold, posting) }));
    });
    candidates.sort((one, other) => compareDistances(one.apart, other.apart));
    for (const [hold, posting] of mostPairs(candidates.map(({ pair }) => pair))) {
      holds.delete(hold);
      postings.delete(posting);
      pairs.push([hold.owner, posting.owner]);
    }
  }

  for (const likeness of LIKENESSES) {
    const open = [...holds].filter(({ pending }) => pending);
    if (!open.length) break;
    const groups = groupBy(open.sort(latestFirst), likeness.keyOf);
    const alike = new Map([...groups.keys()].map((key): [string, Charge<Posting>[]] => [key, []]));
    await eachInTurns(postings, (posting) => posting.pending || alike.get(likeness.keyOf(posting))?.push(posting));
    for (const [key, group] of groups) {
      const candidates = alike.get(key)?.sort(latestFirst) ?? [];
      if (candidates.length) await slicesInTurns(group, (some) => pairAmong(some, candidates, likeness), AT_ONCE.holds);
    }
  }
  return pairs;
}
