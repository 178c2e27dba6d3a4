// Which of a login's new accounts are ones that the member already had, and which old logins it repeats. Pure.
import type { Millis } from '../db/columns';
import type { Row } from '../db/tables';
import type { AccountRow } from '../db/tables/ledger';
import { areOfOneType, bankOf, isSucceededBy, mayBeOne, mayReplace, SUCCESSION_MS } from '../members/doubts';
import type { HoldingRows } from '../members/holdings';

type Login = Row<'institutions'>;
type Fits = (older: AccountRow, newer: AccountRow) => boolean;

export interface AccountPair {
  older: AccountRow;
  newer: AccountRow;
}

/** How two accounts' recent transactions compare. */
export interface Overlap {
  shared: number;
  /** There are at least three, and they are the same. */
  same: boolean;
}

export interface Recognition {
  pairs: AccountPair[];
  /** The old logins that this one takes the place of. */
  replaced: Login[];
}

/** The open accounts that a login feeds or shares. */
function listedBy(login: Login, { accounts, shares }: HoldingRows): AccountRow[] {
  const sharedIds = new Set(shares.flatMap((each) => (each.institution_id === login.id ? each.account_id : [])));
  return accounts.filter((each) => !each.closed && (each.institution_id === login.id || sharedIds.has(each.id)));
}

const loginOf = (account: AccountRow, { logins }: HoldingRows): Login | undefined =>
  logins.find(({ id, provider }) => id === account.institution_id && provider !== 'member');

/**
 * Every pairing of an account that has lately appeared in this login with an earlier one at its bank. A provider can
 * list one bank under several names, so during a first download those at other banks are weighed too.
 */
export function candidatePairs(login: Login, holdings: HoldingRows, now: Millis): AccountPair[] {
  const listed = listedBy(login, holdings);
  const earlier = holdings.accounts
    .filter((each) => !listed.includes(each))
    .sort((one, other) => one.closed - other.closed);
  const isInReach: Fits = (older, newer) => {
    const home = loginOf(older, holdings);
    return home !== undefined && (newer.quiet_through !== null || bankOf(home) === bankOf(login));
  };
  return listed
    .filter((newer) => newer.institution_id === login.id && now - newer.appeared_at <= SUCCESSION_MS)
    .flatMap((newer) =>
      earlier.filter((older) => mayBeOne(older, newer) && isInReach(older, newer)).map((older) => ({ older, newer })),
    );
}

const sameName: Fits = (one, other) => one.name.toLowerCase() === other.name.toLowerCase();
const sameMask: Fits = (one, other) => one.mask !== null && one.mask === other.mask;
const shareMaskOrName: Fits = (one, other) =>
  areOfOneType(one, other) && (sameMask(one, other) || sameName(one, other));
const sameBalance: Fits = (one, other) =>
  (one.current_cents !== null && one.current_cents === other.current_cents) ||
  (!one.debt && one.available_cents !== null && one.available_cents === other.available_cents);

/** Takes pairs one to one from the candidates. */
function createPairer(candidates: readonly AccountPair[], taken: readonly AccountPair[] = []) {
  const pairs = [...taken];
  const clash = (one: AccountPair, other: AccountPair): boolean =>
    one.older === other.older || one.newer === other.newer;
  const isFree = (pair: AccountPair): boolean => !pairs.some((each) => clash(each, pair));
  const fitting = (fits: Fits): AccountPair[] =>
    candidates.filter((pair) => fits(pair.older, pair.newer) && isFree(pair));
  return {
    pairs,
    inOrder(fits: Fits): void {
      for (const pair of fitting(fits)) if (isFree(pair)) pairs.push(pair);
    },
    /** Only those that fit each other and no other. */
    ifAlone(fits: Fits): void {
      const all = fitting(fits);
      pairs.push(...all.filter((pair) => !all.some((each) => each !== pair && clash(each, pair))));
    },
  };
}

export function recognise(
  login: Login,
  holdings: HoldingRows,
  candidates: readonly AccountPair[],
  overlapOf: (older: AccountRow, newer: AccountRow) => Overlap,
): Recognition {
  const sure = createPairer(candidates);
  const isAtThisBank = (account: AccountRow): boolean => bankOf(loginOf(account, holdings) ?? login) === bankOf(login);
  const sameLabel: Fits = (older, newer) => isAtThisBank(older) && sameName(older, newer) && sameMask(older, newer);
  sure.inOrder((older, newer) => sameLabel(older, newer) && areOfOneType(older, newer) && sameBalance(older, newer));
  sure.inOrder((older, newer) => sameLabel(older, newer) && areOfOneType(older, newer));
  sure.inOrder(sameLabel);
  sure.ifAlone((older, newer) => isSucceededBy(older, newer) && shareMaskOrName(older, newer));
  sure.inOrder((older, newer) => areOfOneType(older, newer) && overlapOf(older, newer).same);
  sure.inOrder((older, newer) => {
    // Joining revokes a connection, so while one at another bank still works the member is asked instead.
    const mayHaveMoved = isAtThisBank(older) || loginOf(older, holdings)?.status !== 'active';
    const hasMoney = Boolean(newer.current_cents ?? newer.available_cents);
    const masksAgree = sameMask(older, newer) || !older.mask || !newer.mask;
    const alike = sameName(older, newer) && areOfOneType(older, newer) && masksAgree;
    return mayHaveMoved && alike && hasMoney && sameBalance(older, newer);
  });

  const listed = listedBy(login, holdings);
  const others = holdings.logins.filter((each) => each.id !== login.id);
  const isRepeated = (old: Login, pairs: readonly AccountPair[]): boolean => {
    const open = listedBy(old, holdings);
    const found = pairs.map(({ older }) => older);
    const anyFound = found.some((each) => each.institution_id === old.id || open.includes(each));
    return anyFound && open.every((each) => found.includes(each) || listed.includes(each));
  };
  const replacing = (pairs: AccountPair[], lost?: Login): Recognition => ({
    pairs,
    replaced: others.filter((old) => old === lost || isRepeated(old, pairs)),
  });

  for (const lost of others.filter((old) => mayReplace(login, old))) {
    const pairs = pairWithLost(lost, candidates, sure.pairs, overlapOf);
    const itsOwn = listedBy(lost, holdings);
    const isOld = (account: AccountRow): boolean =>
      itsOwn.includes(account) || pairs.some(({ newer }) => newer === account);
    if (listed.length && listed.every(isOld)) return replacing(pairs, lost);
  }
  return replacing(sure.pairs);
}

/** A lost connection cannot be compared as of today, so less is asked of each account. */
function pairWithLost(
  lost: Login,
  candidates: readonly AccountPair[],
  taken: readonly AccountPair[],
  overlapOf: (older: AccountRow, newer: AccountRow) => Overlap,
): AccountPair[] {
  const itsOwn = candidates.filter(
    ({ older, newer }) => older.institution_id === lost.id && areOfOneType(older, newer),
  );
  const likely = createPairer(itsOwn, taken);
  const hasProof: Fits = (older, newer) => sameBalance(older, newer) || overlapOf(older, newer).shared > 0;
  likely.ifAlone(sameMask);
  likely.inOrder((older, newer) => sameMask(older, newer) && hasProof(older, newer));
  likely.inOrder((older, newer) => sameName(older, newer) && hasProof(older, newer));
  return likely.pairs;
}

/** For two logins that the member says are one. */
export function pairsWithinOneLogin(accounts: readonly AccountRow[], olderId: string, newerId: string): AccountPair[] {
  const openIn = (id: string): AccountRow[] => accounts.filter((each) => each.institution_id === id && !each.closed);
  const pairer = createPairer(openIn(olderId).flatMap((older) => openIn(newerId).map((newer) => ({ older, newer }))));
  pairer.ifAlone((older, newer) => mayBeOne(older, newer) && shareMaskOrName(older, newer));
  return pairer.pairs;
}
