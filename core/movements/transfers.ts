// Which outflow and inflow are the two sides of one move between a member's own accounts.
import type { Account } from '../accounts/api';
import { daysApart, daysBetween, shiftDay } from '../days';
import { groupBy } from '../groupBy';
import { compareText } from '../text';
import type { Movement } from './api';
import {
  readsAsCardPayment,
  readsAsOwnTransfer,
  readsAsPersonToPerson,
  readsAsReturned,
  readsAsTransfer,
  wordsThatName,
} from './kinds';
import { wordingOf } from './wording';

export const TRANSFER_DAYS = 5;
/** Days from the outflow to the inflow, likeliest first. Money mostly leaves before it arrives. */
const NEARBY = [0, 1, 2, -1, 3, -2, 4, -3, 5, -4, -5];
/** For one outflow, so that a file of thousands of equal rows stays quick. */
const MOST_OPTIONS = 50;

export interface OwnAccount extends Pick<Account, 'name' | 'mask' | 'type'> {
  bankName?: string;
}
export type OwnAccounts = ReadonlyMap<string, OwnAccount>;

export interface TransferSide extends Movement {
  /** One that the member says it is no transfer with. */
  notWithId?: string | null;
}

/** How well one side's text fits: it could be anything, it says that it is a transfer, or it also says where to. */
const POSSIBLE = 1;
const SAID = 2;
const SAID_WHERE = 3;

const namesOf = ({ name, bankName = '' }: OwnAccount): string[] => wordsThatName({ merchant: `${name} ${bankName}` });
const saysSo = (side: Movement): boolean => readsAsTransfer(side) || readsAsCardPayment(side);

const namesOnly = (side: Movement, names: readonly string[]): boolean =>
  wordsThatName(side).every((word) => names.includes(word));

/** It says that it is a move of money, or it names nothing but the member's own accounts and banks. */
function couldBeASide(side: Movement, ownNames: readonly string[]): boolean {
  const unclassed = !side.category || side.category === 'income' || side.category === 'loan';
  const worded = saysSo(side) || (unclassed && namesOnly(side, ownNames));
  return worded && !readsAsPersonToPerson(side) && !readsAsReturned(side);
}

/** A first sifting, before there are other sides to hold them against. */
export function possibleSides<Side extends Movement>(movements: readonly Side[], accounts: OwnAccounts): Side[] {
  const ownNames = movements.length ? [...accounts.values()].flatMap(namesOf) : [];
  return movements.filter((side) => couldBeASide(side, ownNames));
}

function fitOf(side: Movement, here: OwnAccount, there: OwnAccount, toACard: boolean): number {
  const ownNames = [...namesOf(here), ...namesOf(there)];
  if (!couldBeASide(side, ownNames)) return 0;
  // "Deposit from Everyday Checking" says where from, though not that it is a transfer.
  const points = /\b(?:to|from)\b/.test(wordingOf(side)) && wordsThatName(side).length > 0;
  if (!saysSo(side) && !points) return POSSIBLE;
  if (!toACard && readsAsCardPayment(side)) return 0;
  const hasDigits = there.mask !== null && wordingOf(side).includes(there.mask.toLowerCase());
  if (hasDigits || (namesOnly(side, ownNames) && wordsThatName(side).length > 0)) return SAID_WHERE;
  return readsAsCardPayment(side) || readsAsOwnTransfer(side) ? SAID : POSSIBLE;
}

/** Zero when the two are no transfer, and higher the surer it is. */
export function transferFit(outflow: TransferSide, inflow: TransferSide, accounts: OwnAccounts): number {
  const [from, to] = [accounts.get(outflow.accountId), accounts.get(inflow.accountId)];
  if (!from || !to || from === to || outflow.notWithId === inflow.id || inflow.notWithId === outflow.id) return 0;
  if (outflow.amountCents >= 0 || outflow.amountCents !== -inflow.amountCents) return 0;
  if (daysApart(outflow.date, inflow.date) > TRANSFER_DAYS) return 0;
  const toACard = to.type === 'creditCard';
  const fits = [fitOf(outflow, from, to, toACard), fitOf(inflow, to, from, toACard)];
  return Math.min(...fits) >= POSSIBLE && Math.max(...fits) >= SAID ? fits[0]! + fits[1]! : 0;
}

/** Each side is used once: the surest pairs first, then the nearest. */
export function pairTransfers<Side extends TransferSide>(
  sides: readonly Side[],
  accounts: OwnAccounts,
): { outflow: Side; inflow: Side }[] {
  const inflows = groupBy(
    sides.filter(({ amountCents }) => amountCents > 0),
    ({ amountCents, date }) => `${amountCents} ${date}`,
  );
  const options = sides
    .filter(({ amountCents }) => amountCents < 0)
    .flatMap((outflow) =>
      NEARBY.flatMap((days) => inflows.get(`${-outflow.amountCents} ${shiftDay(outflow.date, days)}`) ?? [])
        .slice(0, MOST_OPTIONS)
        .map((inflow) => ({
          outflow,
          inflow,
          fit: transferFit(outflow, inflow, accounts),
          far: NEARBY.indexOf(daysBetween(outflow.date, inflow.date)),
        })),
    )
    .filter(({ fit }) => fit > 0)
    .sort(
      (one, other) => other.fit - one.fit || one.far - other.far || compareText(one.outflow.date, other.outflow.date),
    );

  const taken = new Set<Side>();
  return options.filter(({ outflow, inflow }) => {
    if (taken.has(outflow) || taken.has(inflow)) return false;
    taken.add(outflow).add(inflow);
    return true;
  });
}
