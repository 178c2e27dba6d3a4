// Which hold a posting settles, when the bank does not say.
import { type Day, daysBetween } from '../../core/days';
import { groupBy } from '../../core/groupBy';
import { foldText } from '../../core/text';
import { mostPairs } from './pairing';

const LARGEST_PERCENT = 130;
/** How far a posting's date may be from a hold of an earlier connection. Any further, and it is a new purchase. */
export const POSTING_DAYS = { before: 3, after: 10 };

interface Charge {
  accountId: string;
  merchant: string;
  amountCents: number;
  date: Day;
}

interface GoneHold extends Charge {
  /** It was removed in the sync that brings the postings. */
  justRemoved: boolean;
}

const placeOf = ({ accountId, merchant }: Charge): string => `${accountId} ${foldText(merchant)}`;

/** Lower is likelier, compared from the left. Null when the posting cannot be this hold's. */
function distance(hold: GoneHold, posting: Charge): number[] | null {
  const [held, posted] = [Math.abs(hold.amountCents), Math.abs(posting.amountCents)];
  const sameWay = Math.sign(hold.amountCents) === Math.sign(posting.amountCents);
  if (!sameWay || posted < held || posted * 100 > held * LARGEST_PERCENT) return null;
  const days = daysBetween(hold.date, posting.date);
  if (!hold.justRemoved && (days < -POSTING_DAYS.before || days > POSTING_DAYS.after)) return null;
  return [Number(!hold.justRemoved), Number(posted !== held), Math.abs(days), posted - held];
}

const compareDistances = (one: number[], other: number[]): number =>
  one.reduce((order, value, index) => order || value - (other[index] ?? 0), 0);

export function pairByLikeness<Hold extends GoneHold, Posted extends Charge>(
  holds: readonly Hold[],
  postings: readonly Posted[],
  mayPair: (hold: Hold, posting: Posted) => boolean,
): [Hold, Posted][] {
  const holdsAt = groupBy(holds, placeOf);
  const candidates = postings.flatMap((posting) =>
    (holdsAt.get(placeOf(posting)) ?? []).flatMap((hold) => {
      const apart = mayPair(hold, posting) && distance(hold, posting);
      return apart ? [{ pair: [hold, posting] as const, apart }] : [];
    }),
  );
  candidates.sort((one, other) => compareDistances(one.apart, other.apart));
  return mostPairs(candidates.map(({ pair }) => pair));
}
