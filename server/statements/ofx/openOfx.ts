import type { AccountType } from '../../../core/accounts/api';
import { ACCOUNT_TYPE_NAMES } from '../../../core/accounts/counting';
import { type Day, isDay, laterDay } from '../../../core/days';
import { groupBy } from '../../../core/groupBy';
import type { FileRow } from '../../../core/statements/api';
import { compareText } from '../../../core/text';
import { decimalMarkOf, readAmount } from '../reading/amounts';
import { eachInTurns } from '../../ledger/turns';
import { bankError, noRows, otherCurrency, unreadableValue } from '../reading/problems';
import { applySigns, type WrittenRow } from '../reading/signs';
import { bareRows, type OpenFile, type ReadingHints, type Statement } from '../reading/statement';
import { categoryOf } from '../reading/vocabulary';
import { whichAccount } from '../reading/whichAccount';
import { cleanText, lastFour, wordingOf } from '../reading/wording';
import { type OfxAccount, type OfxEntry, readOfxDocument } from './document';

const TYPES: Record<string, AccountType | undefined> = {
  CCSTMTRS: 'creditCard',
  CREDITLINE: 'creditCard',
  SAVINGS: 'savings',
  MONEYMRKT: 'savings',
  CD: 'savings',
  INVSTMTRS: 'investment',
};
const NAME_LENGTH = 32;

const typeOf = ({ tag, ACCTTYPE = '' }: OfxAccount): AccountType =>
  TYPES[tag] ?? TYPES[ACCTTYPE.toUpperCase()] ?? 'checking';

export async function openOfx(text: string): Promise<OpenFile> {
  const { accounts: statements, organisation, reportsError } = await readOfxDocument(text);
  const filled = statements.filter(({ entries }) => entries.length);
  if (!filled.length) throw reportsError ? bankError() : noRows();

  // One account can come as several statements, a month each.
  const accounts = [...groupBy(filled, (each) => `${typeOf(each)} ${each.ACCTID}`).values()].map((parts) => {
    const latest = parts.reduce((one, other) => ((one.DTASOF ?? '') > (other.DTASOF ?? '') ? one : other));
    const account = { ...latest, entries: parts.flatMap(({ entries }) => entries) };
    const mask = lastFour(account.ACCTID ?? '');
    const label = ACCOUNT_TYPE_NAMES[typeOf(account)] + (mask ? ` …${mask}` : '');
    return { account, mask, label, rowCount: account.entries.length };
  });
  return {
    layout: 'ofx',
    // Some banks give a code here in place of a name.
    bank: /^\D{3,40}$/.test(organisation) ? cleanText(organisation) : null,
    masks: accounts.flatMap(({ mask }) => mask ?? []),
    async read(hints) {
      const chosen = whichAccount(accounts, hints);
      if (!chosen) throw noRows();
      return { ...(await readAccount(chosen.account, hints)), mask: chosen.mask };
    },
  };
}

/** The first eight digits, since converting the zone can shift the day. */
function dayOf(stamp = ''): Day | null {
  const day = stamp.replace(/^(\d{4})-?(\d\d)-?(\d\d).*/s, '$1-$2-$3');
  return isDay(day) ? day : null;
}

function assertDollars(currency = ''): void {
  if (currency && currency.toUpperCase() !== 'USD') throw otherCurrency(currency);
}

/** A MEMO can repeat a NAME that was cut off, continue it, or stand in for it. */
function textsOf({ NAME = '', EXTDNAME = '', MEMO = '', CHECKNUM = '' }: OfxEntry): string[] {
  const name = EXTDNAME || NAME;
  const repeatsWhole = name.length >= NAME_LENGTH - 1 && MEMO.startsWith(name);
  if (!name && !MEMO && Number(CHECKNUM)) return [`Check ${CHECKNUM}`];
  return repeatsWhole ? [MEMO] : [name, MEMO];
}

async function readAccount(account: OfxAccount, { asker }: ReadingHints): Promise<Omit<Statement, 'mask'>> {
  assertDollars(account.CURDEF);
  const type = typeOf(account);
  const mark = decimalMarkOf(account.entries.slice(0, 100).map(({ TRNAMT = '' }) => TRNAMT)) ?? '.';
  const rows: (FileRow & WrittenRow)[] = [];
  await eachInTurns(account.entries, (entry) => {
    const { TRNAMT = '', TRNTYPE = '', pending, line } = entry;
    assertDollars(entry.CURSYM);
    const stamp = entry.DTPOSTED || entry.DTTRAN || entry.DTUSER || '';
    const [date, amountCents] = [dayOf(stamp), readAmount(TRNAMT, mark)];
    if (amountCents === null) throw unreadableValue(line(), 'amount', TRNAMT);
    if (amountCents === 0) return;
    if (!date) throw unreadableValue(line(), 'date', stamp);
    const texts = textsOf(entry);
    const wording = wordingOf(texts.some(Boolean) ? texts : [TRNTYPE], account.ACCTID);
    const held = pending || TRNTYPE === 'HOLD';
    rows.push({ date, amountCents, ...wording, category: categoryOf(TRNTYPE), pending: held, kinds: [TRNTYPE], line });
  });
  if (!rows.length) throw noRows();

  // The format makes money out negative. A few banks leave the sign to the type, or turn it round.
  const isBackward = rows.some(
    ({ amountCents, kinds: [kind = ''] }) => amountCents > 0 && /^(?:DEBIT|CHECK)$/i.test(kind),
  );
  const spending = applySigns(rows, {
    onCard: type === 'creditCard',
    usual: 'negative',
    proven: isBackward ? undefined : 'negative',
    asker,
  });
  rows.sort((one, other) => compareText(one.date, other.date));

  const cents = readAmount(account.BALAMT ?? account.AVAILCASH ?? '', mark);
  const lastPosted = rows.findLast(({ pending }) => !pending)?.date ?? '';
  const date = laterDay(dayOf(account.DTASOF) ?? '', lastPosted);
  // A card that signs its amounts in its own way may write what is owed either way.
  const unsure = cents === null || !date || (type === 'creditCard' && spending !== 'negative' && cents > 0);
  return { rows: await bareRows(rows), closing: unsure ? null : { cents, date }, type };
}
