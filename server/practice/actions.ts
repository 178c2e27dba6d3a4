// What the control page's forms do. Sending one twice does it once.
import { LIMITS_OF_USE } from '../../core/limits';
import { readTypedAmount, type TypedAmount } from '../../core/money';
import { countOf, singleLine } from '../../core/text';
import type { MemberChange } from '../members/changeMember';
import { digest } from '../secrets/digest';
import {
  findEntry,
  loseConnections,
  type PracticeLogin,
  readHolds,
  reissueAccount,
  setExpired,
  writeEntry,
} from './logins';

const MOST_HOLDS = 50;
const MOST_CHANGES = 10_000;
const NEW_DIGITS_STEP = 1_357;
const FULL = 'This practice bank is full. Remove it and link it again.';

/** What a form sent. Every field is text, and empty when it is missing. */
export type Typed = Record<'action' | 'once' | 'account' | 'name' | 'amount' | 'hold', string>;
export type Problems = Partial<Record<'account' | 'name' | 'amount', string>>;

/** Names the entry, or the account, to report on afterwards. */
type Acted = { entryId?: string; accountKey?: string } | { problems: Problems };

export async function act(change: MemberChange, login: PracticeLogin, typed: Typed): Promise<Acted> {
  switch (typed.action) {
    case 'spend':
    case 'hold':
    case 'receive':
      return moveMoney(change, login, typed);
    case 'payCard':
      return payCard(change, login, typed);
    case 'post':
    case 'release':
      return settleHold(change, login, typed);
    case 'rename':
      return renameAccount(change, login, typed);
    case 'replaceCard':
      return replaceCard(change, login, typed);
    case 'lose':
      await loseConnections(change.tx, login.id);
      break;
    case 'expire':
      await setExpired(change.tx, login.id, true);
  }
  return {};
}

/** Each showing of the page has its own `once`, so the same form sent again names the same entry. */
const entryIdOf = (typed: Typed): string => digest(JSON.stringify(typed)).slice(0, 22);

function readAmount(text: string): TypedAmount {
  const amount = readTypedAmount(text);
  return amount.cents === 0 ? { problem: 'Enter an amount above $0.00.' } : amount;
}

function nameProblem(name: string, action: string): string | undefined {
  if (!name)
    return action === 'receive'
      ? 'Say who it’s from.'
      : `Give the ${action === 'rename' ? 'account' : 'merchant'} a name.`;
  const { nameLength } = LIMITS_OF_USE;
  return [...name].length > nameLength ? `Keep this to ${countOf(nameLength, 'character')}.` : undefined;
}

async function renameAccount({ tx }: MemberChange, login: PracticeLogin, typed: Typed): Promise<Acted> {
  const account = login.bank.accounts.find(({ key }) => key === typed.account);
  const name = singleLine(typed.name);
  const problems = { account: account ? undefined : 'Choose an account.', name: nameProblem(name, typed.action) };
  if (!account || problems.name) return { problems };
  if (name !== account.name) await reissueAccount(tx, login, { ...account, name });
  return { accountKey: account.key };
}

/** The form names the digits that it replaces, so a second press finds them gone. */
async function replaceCard({ tx }: MemberChange, login: PracticeLogin, typed: Typed): Promise<Acted> {
  const card = login.bank.accounts.find(({ type }) => type === 'creditCard');
  if (card?.mask === typed.name) {
    const mask = String((Number(card.mask) + NEW_DIGITS_STEP) % 10_000).padStart(4, '0');
    await reissueAccount(tx, login, { ...card, mask }, { afresh: true });
  }
  return { accountKey: card?.key };
}

async function moveMoney({ tx, today }: MemberChange, login: PracticeLogin, typed: Typed): Promise<Acted> {
  const entryId = entryIdOf(typed);
  if (await findEntry(tx, login.id, entryId)) return { entryId };

  const account = login.bank.accounts.find(({ key }) => key === typed.account);
  const merchant = singleLine(typed.name);
  const { cents, problem } = readAmount(typed.amount);
  const pending = typed.action === 'hold';
  const problems: Problems = {
    account: account ? undefined : 'Choose an account.',
    name: nameProblem(merchant, typed.action),
    amount: problem,
  };
  if (login.version >= MOST_CHANGES) problems.amount = FULL;
  if (pending && (await readHolds(tx, login.id)).length >= MOST_HOLDS) {
    problems.amount = `There are ${MOST_HOLDS} pending charges. Post or release one first.`;
  }
  if (!account || !cents || problems.name || problems.amount) return { problems };

  await writeEntry(tx, {
    login_id: login.id,
    id: entryId,
    account_key: account.key,
    amount_cents: typed.action === 'receive' ? cents : -cents,
    merchant,
    date: today,
    status: pending ? 'pending' : 'posted',
    hold_id: null,
    card_payment: 0,
  });
  return { entryId };
}

async function payCard({ tx, today }: MemberChange, login: PracticeLogin, typed: Typed): Promise<Acted> {
  const { accounts, cardPaidFrom } = login.bank;
  const card = accounts.find(({ type }) => type === 'creditCard');
  if (!card || !cardPaidFrom) return {};
  const entryId = entryIdOf(typed);
  if (await findEntry(tx, login.id, entryId)) return { entryId };

  const { cents, problem } = readAmount(typed.amount);
  if (!cents || login.version >= MOST_CHANGES) return { problems: { amount: problem ?? FULL } };

  const entry = { login_id: login.id, date: today, status: 'posted', hold_id: null } as const;
  await writeEntry(tx, {
    ...entry,
    id: entryId,
    account_key: cardPaidFrom,
    amount_cents: -cents,
    merchant: `${card.name} payment`,
    card_payment: 1,
  });
  await writeEntry(tx, {
    ...entry,
    id: `${entryId}-received`,
    account_key: card.key,
    amount_cents: cents,
    merchant: 'Payment received',
    card_payment: 0,
  });
  return { entryId };
}

/** As at most banks, a posted charge has a new id and names the hold. */
async function settleHold({ tx }: MemberChange, login: PracticeLogin, typed: Typed): Promise<Acted> {
  const hold = await findEntry(tx, login.id, singleLine(typed.hold));
  if (!hold) return {};
  const postedId = `${hold.id}-posted`;
  if (hold.status === 'pending') {
    if (typed.action === 'post') {
      const tip = readTypedAmount(typed.amount.trim() || '0');
      if (tip.problem !== undefined) return { problems: { amount: tip.problem } };
      const amount_cents = hold.amount_cents - tip.cents;
      await writeEntry(tx, { ...hold, id: postedId, amount_cents, status: 'posted', hold_id: hold.id });
    }
    await writeEntry(tx, { ...hold, status: 'removed' });
  }
  return { entryId: (await findEntry(tx, login.id, postedId))?.id ?? hold.id };
}
