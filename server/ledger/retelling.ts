// A new connection, a renamed account or a statement tells transactions that are known already, without their ids.
import { type Day, shiftDay } from '../../core/days';
import { remembering, shareWord } from '../../core/text';
import { type Charge, merchantKey, twinKey } from './charges';
import { queuesOf, takePairs } from './pairing';
import { eachInTurns } from './turns';

/** How far two tellings of one transaction can differ in date. */
export const DRIFT_DAYS = 3;
/** Among rows of one amount and day, only this many are compared, so that the work stays linear. */
const MOST_COMPARED = 50;

/** From the day itself outwards. */
const daysAround = remembering((day: Day): Day[][] =>
  Array.from({ length: DRIFT_DAYS + 1 }, (_, days) => (days ? [shiftDay(day, -days), shiftDay(day, days)] : [day])),
);

const lettersOf = (text: string): string => merchantKey(text).replace(/[^\p{L}]/gu, '') || merchantKey(text);

const isLike = (one: string | null, other: string | null): boolean =>
  one !== null && other !== null && (one === other || shareWord(one, other) || lettersOf(one) === lettersOf(other));

/** Two bank texts may share no more than a town, so they count only when equal. */
const hasLikeText = (one: Charge, other: Charge): boolean =>
  isLike(one.merchant, other.merchant) ||
  isLike(one.merchant, other.bankText) ||
  isLike(one.bankText, other.merchant) ||
  (one.bankText !== null && one.bankText === other.bankText);

/** Whether an old row may be told again on that day, in other words. */
type MayDrift<Old> = (old: Charge<Old>, toldOn: Day) => boolean;

/** The nearest in date go first. */
async function takeDrifted<Old, New>(
  news: Set<Charge<New>>,
  olds: Set<Charge<Old>>,
  mayDrift: MayDrift<Old>,
): Promise<[Charge<New>, Charge<Old>][]> {
  const keyOf = ({ accountId, amountCents }: Charge, date: Day): string => `${amountCents} ${date} ${accountId}`;
  const waiting = await queuesOf(news.size ? olds : [], (old) =>
    !old.gone && mayDrift(old, old.date) ? keyOf(old, old.date) : null,
  );
  const pairs: [Charge<New>, Charge<Old>][] = [];
  for (let days = 0; days <= DRIFT_DAYS && waiting.size; days++) {
    await eachInTurns(news, (told) => {
      for (const date of daysAround(told.date)[days] ?? []) {
        const queue = waiting.get(keyOf(told, date));
        const old = queue
          ?.slice(-MOST_COMPARED)
          .findLast((each) => hasLikeText(each, told) && mayDrift(each, told.date));
        if (!queue || !old) continue;
        queue.splice(queue.lastIndexOf(old), 1);
        news.delete(told);
        return pairs.push([told, old]);
      }
    });
  }
  return pairs;
}

const sameStateKey = (charge: Charge): string => `${charge.pending} ${charge.gone} ${twinKey(charge)}`;

/**
 * Pairs one to one by account and amount: first on equal date and merchant, then within three days and on like text.
 * Only old rows that `mayDrift` take part in the second. It takes the pairs out of both sets.
 */
export async function pairRetold<Old, New>(
  olds: Set<Charge<Old>>,
  news: Set<Charge<New>>,
  mayDrift: MayDrift<Old>,
): Promise<[Old, New][]> {
  const pairs: [Old, New][] = [];
  if (!olds.size || !news.size) return pairs;
  const take = ([told, old]: [Charge<New>, Charge<Old>]): void => {
    news.delete(told);
    olds.delete(old);
    pairs.push([old.owner, told.owner]);
  };

  // Day by day, so that few keys are held at once.
  const oldsOn = await queuesOf(olds, ({ date }) => date);
  for (const [date, told] of await queuesOf(news, (charge) => charge.date)) {
    const [left, right] = [new Set(told.reverse()), new Set(oldsOn.get(date)?.reverse())];
    // A hold and a like posted charge each find their own first.
    for (const keyOf of [sameStateKey, twinKey]) await eachInTurns(await takePairs(left, right, keyOf, keyOf), take);
  }
  await eachInTurns(await takeDrifted(news, olds, mayDrift), take);
  return pairs;
}
