// Gathers what an OFX file says, still as text.
import { STATEMENT_LIMITS } from '../../../core/statements/limits';
import { cutShort, tooManyAccounts, tooManyRows, unreadableLine } from '../reading/problems';
import { walkTags } from './tags';

const STATEMENT_TAGS = new Set(['STMTRS', 'CCSTMTRS', 'INVSTMTRS']);
const MOST_STATEMENTS = 1_000;
const ENTRY_TAGS = new Set(['STMTTRN', 'STMTTRNP']);
const ENTRY_FIELDS = [
  'TRNTYPE',
  'DTPOSTED',
  'DTUSER',
  'DTTRAN',
  'TRNAMT',
  'NAME',
  'EXTDNAME',
  'MEMO',
  'CHECKNUM',
  'CURSYM',
] as const;
const ACCOUNT_FIELDS = ['CURDEF', 'ACCTID', 'ACCTTYPE', 'BALAMT', 'AVAILCASH', 'DTASOF'] as const;
/** A balance or a currency under one of these is not the account's or the row's own. */
const ASIDES = new Set(['AVAILBAL', 'BALLIST', 'ORIGCURRENCY', 'BANKACCTTO', 'CCACCTTO', 'INVPOSLIST', 'REWARDINFO']);

type Fields<Names extends readonly string[]> = Partial<Record<Names[number], string>>;

export interface OfxEntry extends Fields<typeof ENTRY_FIELDS> {
  pending: boolean;
  line(): number;
}

export interface OfxAccount extends Fields<typeof ACCOUNT_FIELDS> {
  tag: string;
  entries: OfxEntry[];
}

interface OfxDocument {
  accounts: OfxAccount[];
  organisation: string;
  reportsError: boolean;
}

const isOneOf = <Name extends string>(names: readonly Name[], name: string): name is Name =>
  names.includes(name as Name);

export async function readOfxDocument(text: string): Promise<OfxDocument> {
  const document: OfxDocument = { accounts: [], organisation: '', reportsError: false };
  let account: OfxAccount | undefined;
  let entry: OfxEntry | undefined;
  let aside: string | undefined;
  let entryCount = 0;
  let ended = false;

  await walkTags(text, {
    opened(name, value, line) {
      ended = false;
      if (STATEMENT_TAGS.has(name)) {
        if (document.accounts.push((account = { tag: name, entries: [] })) > MOST_STATEMENTS) throw tooManyAccounts();
        entry = aside = undefined;
      } else if (ENTRY_TAGS.has(name)) {
        if (!account) throw unreadableLine(line(), 'its transaction belongs to no account');
        if (++entryCount > STATEMENT_LIMITS.rowsPerFile) throw tooManyRows();
        account.entries.push((entry = { pending: name === 'STMTTRNP', line }));
        aside = undefined;
      } else if (name === 'TRNAMT' && (!entry || entry.TRNAMT !== undefined)) {
        throw unreadableLine(line(), 'its amount belongs to no transaction');
      } else if (name === 'LEDGERBAL' || name === 'INVBAL') {
        entry = aside = undefined;
        if (account && name === 'LEDGERBAL') account.DTASOF = undefined;
      } else if (ASIDES.has(name)) aside = name;
      else if (entry) {
        if (isOneOf(ENTRY_FIELDS, name) && !(aside && name === 'CURSYM')) entry[name] ??= value;
      } else if (account) {
        if (isOneOf(ACCOUNT_FIELDS, name) && !aside) account[name] ??= value;
      } else if (name === 'ORG') document.organisation = value;
      else if (name === 'SEVERITY' && value.toUpperCase() === 'ERROR') document.reportsError = true;
    },
    closed(name) {
      if (name === aside) aside = undefined;
      else if (ENTRY_TAGS.has(name)) entry = aside = undefined;
      else if (STATEMENT_TAGS.has(name)) account = entry = undefined;
      else if (name === 'OFX') ended = true;
    },
  });
  if (!ended) throw cutShort();
  return document;
}
