import type { Account, Institution, JoinPreview } from '../../core/accounts/api';
import { ACCOUNT_TYPE_NAMES, whyNotCountable } from '../../core/accounts/counting';
import { shortDay } from '../../core/dayWords';
import { formatCents } from '../../core/money';
import type { Snapshot } from '../../core/snapshot';
import { countOf } from '../../core/text';
import { deviceDay } from './deviceClock';

type Held = Pick<Snapshot, 'accounts' | 'institutions' | 'reminders' | 'bills'>;

const digitsOf = (mask: string | null): string => (mask ? ` ••${mask}` : '');

/** "Checking ••4821". */
export const typeAndMask = ({ type, mask }: Account): string => ACCOUNT_TYPE_NAMES[type] + digitsOf(mask);

/** "Everyday Checking ••4821". */
export const nameAndMask = ({ name, mask }: Account): string => name + digitsOf(mask);

/** "Pine Bank ••4821, closed". */
export const whereWords = ({ institutionId, mask, closed }: Account, institutions: readonly Institution[]): string =>
  `${institutions.find(({ id }) => id === institutionId)?.name}${digitsOf(mask)}${closed ? ', closed' : ''}`;

/** The figure at the right of an account's row, if there is a true one to show, and the words under it. */
export function balanceWords(account: Account, institution: Institution): { cents?: number; caption: string } {
  const { balanceCents, includedInSmartBalance } = account;
  if (account.closed) return { caption: 'closed' };
  if (account.foreign) return { caption: 'not in US dollars' };
  if (!account.balanceKnown) return { caption: 'no balance yet' };

  const counted = includedInSmartBalance && !whyNotCountable(account, institution);
  if (!account.owed) return { cents: balanceCents, caption: counted ? 'available' : 'not counted' };
  const debt = balanceCents < 0 ? 'overpaid' : 'owed';
  return { cents: Math.abs(balanceCents), caption: counted ? debt : `${debt}, not counted` };
}

/** "As of Mar 8", for a balance that is older than the bank's own line says, or that was given by hand. */
export function balanceAgeWords(
  { balanceAsOf, closed, keptByHand }: Account,
  { dataAsOf }: Institution,
): string | null {
  if (!balanceAsOf || closed) return null;
  const [day, today] = [deviceDay(new Date(balanceAsOf)), deviceDay(new Date())];
  const isBehind = keptByHand || (dataAsOf !== null && day < deviceDay(new Date(dataAsOf)));
  return isBehind ? `As of ${day === today ? 'today' : shortDay(day, today)}` : null;
}

/** What an account of this type does to the smart balance. */
export function effectWords(account: Account, institution: Institution | undefined, subtractCards: boolean): string {
  if (account.foreign) return 'It isn’t in US dollars, so it isn’t counted and its transactions aren’t imported.';
  const whyNot = whyNotCountable(account, institution);
  if (account.awaitsAnswer) return `${whyNot}.`;
  if (whyNot) return `${whyNot}, so this doesn’t change your smart balance.`;
  if (!account.includedInSmartBalance) return 'It’s switched off in your formula, so it isn’t counted.';
  if (!account.balanceKnown) {
    return `It will count as soon as ${account.keptByHand ? 'you give' : 'your bank sends'} its balance.`;
  }
  if (account.type === 'checking') return 'Its balance is added to your smart balance.';
  if (!subtractCards) return 'Your formula doesn’t subtract cards, so it isn’t counted.';
  return account.balanceCents < 0
    ? 'It’s overpaid, so it counts as owing nothing.'
    : 'What you owe on it is taken off your smart balance.';
}

const sentences = (...parts: (string | false)[]): string => parts.filter(Boolean).join(' ');

/** "Spare, Maple Card and Rainy Day". */
export function namesOf(accounts: readonly Account[]): string {
  const names = accounts.map(({ name }) => name);
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : (names[0] ?? '');
}

/** "4 accounts at 1 bank", with those kept by hand apart. */
export function holdingsWords({ accounts, institutions }: Held): string {
  const kept = accounts.filter(({ keptByHand }) => keptByHand).length;
  const banks = institutions.filter(({ keptByHand }) => !keptByHand).length;
  if (!banks) return `${countOf(kept, 'account')} kept by hand`;
  const linked = `${countOf(accounts.length - kept, 'account')} at ${countOf(banks, 'bank')}`;
  return kept ? `${linked}, ${kept} kept by hand` : linked;
}

/** What else goes, or stays, with these accounts. */
export function aftermathWords(going: readonly Account[], { reminders, bills }: Held): string {
  const isGoing = (accountId: string | null): boolean => going.some(({ id }) => id === accountId);
  const open = reminders.filter(({ transaction }) => isGoing(transaction.accountId)).length;
  return sentences(
    open > 0 && `${countOf(open, 'open reminder')} will go too.`,
    bills.some(({ accountId }) => isGoing(accountId)) && 'Your bills stay.',
    'Nothing changes at the bank.',
  );
}

export function removalWords(institution: Institution, snapshot: Held): string {
  const { accounts, institutions } = snapshot;
  const isJoint = ({ id }: Account): boolean =>
    institutions.some((other) => other.id !== institution.id && other.sharedAccountIds.includes(id));
  const fed = accounts.filter(({ institutionId }) => institutionId === institution.id);
  const going = fed.filter((account) => !isJoint(account));
  const staying = [...fed.filter(isJoint), ...accounts.filter(({ id }) => institution.sharedAccountIds.includes(id))];
  const what = staying.length ? namesOf(going) : `its ${countOf(going.length, 'account')}`;
  return sentences(
    going.length > 0 && `This deletes ${what} from the app, with all transactions and notes.`,
    staying.length > 0 && `${namesOf(staying)} will stay, through your other login.`,
    aftermathWords(going, snapshot),
  );
}

export function joinWords({ account, transactionCount, repeatedCount }: JoinPreview): string[] {
  const balance = `${formatCents(account.balanceCents)}${account.owed ? ' owed' : ''}`;
  return [
    `They become one account, ${nameAndMask(account)}${account.balanceKnown ? `, with ${balance}` : ''}.`,
    sentences(
      `It will have ${countOf(transactionCount, 'transaction')}.`,
      repeatedCount > 0 && `${countOf(repeatedCount, 'is', 'are')} on both now, and will show once.`,
    ),
    'Your notes, reminders and bills stay. This can’t be undone.',
  ];
}

export function closedWords(closed: readonly Account[]): string {
  const [them, are] = closed.length > 1 ? ['them', 'They’re'] : ['it', 'It’s'];
  return `Your bank no longer lists ${namesOf(closed)}. ${are} marked closed, and we’ve stopped counting ${them}.`;
}
