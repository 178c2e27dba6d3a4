// A history, sorted by whom the money went to or came from.
import { dayOfMonth, monthNumber } from '../days';
import { groupBy } from '../groupBy';
import type { Movement } from '../movements/api';
import { readsAsCash, readsAsPersonToPerson, readsAsTransfer } from '../movements/kinds';
import { type PayeeKey, payeeOf, sameKey } from '../movements/payee';
import { type Dated, dayIn } from './beats';

/** Among names that start alike, a spelling is tried against this many of the most used. */
const MOST_RIVALS = 60;

export interface PastMovement extends Movement {
  /** The member's account on the other side of a transfer. */
  transferAccountId?: string;
}

/** A movement with its date and size as plain numbers. */
export interface Mark extends Dated {
  movement: PastMovement;
  cents: number;
}

export interface Party {
  /** Null for checks, bare transfers and other text that names no one. */
  payee: PayeeKey | null;
  /** Oldest first. */
  marks: Mark[];
}

function markOf(movement: PastMovement): Mark {
  const { date, amountCents } = movement;
  const month = (Number(date.slice(0, 4)) - 1970) * 12 + monthNumber(date) - 1;
  return {
    movement,
    day: dayIn(month, dayOfMonth(date)),
    month,
    dayOfMonth: dayOfMonth(date),
    cents: Math.abs(amountCents),
  };
}

/** Nameless movements of one sort share a key that no payee can have. */
function namelessKey(movement: PastMovement): string {
  if (movement.transferAccountId) return `#${movement.transferAccountId}`;
  if (readsAsCash(movement)) return '#cash';
  if (readsAsPersonToPerson(movement)) return '#app';
  return readsAsTransfer({ ...movement, category: undefined }) ? '#transfer' : '#other';
}

export function partiesOf(movements: readonly PastMovement[]): Party[] {
  const spellings = [...groupBy(movements, (movement) => payeeOf(movement) ?? namelessKey(movement))];
  spellings.sort(([, one], [, other]) => other.length - one.length);
  const byStart = new Map<string, Party[]>();
  for (const [key, spelled] of spellings) {
    const payee = key.startsWith('#') ? null : key;
    const start = payee?.replaceAll(' ', '').slice(0, 3) ?? key;
    const rivals = byStart.get(start) ?? [];
    let party = rivals.slice(0, MOST_RIVALS).find((rival) => sameKey(rival.payee, payee));
    if (!party) rivals.push((party = { payee, marks: [] }));
    for (const movement of spelled) party.marks.push(markOf(movement));
    byStart.set(start, rivals);
  }
  const parties = [...byStart.values()].flat();
  for (const { marks } of parties) marks.sort((one, other) => one.day - other.day);
  return parties;
}

/** Those from day `first` through day `last`, as a start and an end index. */
export function spanOf(marks: readonly Mark[], first: number, last: number): [number, number] {
  return [countBefore(marks, first), countBefore(marks, Math.floor(last) + 1)];
}

function countBefore(marks: readonly Mark[], day: number): number {
  let [low, high] = [0, marks.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (marks[middle]!.day < day) low = middle + 1;
    else high = middle;
  }
  return low;
}
