// Which account a file belongs to, and reading it with what that account remembers.
import type { AccountType } from '../../core/accounts/api';
import { ACCOUNT_TYPE_NAMES } from '../../core/accounts/counting';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Destination } from '../../core/statements/api';
import { type Answers, answersSchema, type ImportRequest } from '../../core/statements/schemas';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { validate } from '../http/validate';
import { ownKeptAccount } from '../ledger/keptAccounts';
import { readHoldingRows } from '../members/holdings';
import { readMember } from '../members/readMember';
import { type ImportRow, importsInto, memoryOf, readImports } from './importRows';
import { Asker } from './reading/asker';
import type { OpenFile, Statement } from './reading/statement';

const ROWS_COMPARED = 5_000;
/** Fewer equal rows than this can be chance. */
const ROWS_THAT_TELL = 3;
/** As in "Chase1234_Activity.csv". A year is no account. */
const DIGITS_IN_NAME = /(?:^|[a-z_ -])(?!20[0-4]\d)(\d{4})(?=[a-z_ .]|$)/i;

type Account = Row<'accounts'>;

export interface Reading {
  statement: Statement;
  layout: string;
  asker: Asker;
  /** Undefined for a new one. */
  account: Account | undefined;
  destination: Destination;
  mask: string | null;
}

export async function readInto(
  context: Context,
  memberId: string,
  file: OpenFile,
  request: ImportRequest,
): Promise<Reading> {
  const { today, kept, names, imports, asked } = await readMember(context, memberId, async (view) => {
    const { accounts: rows } = await readHoldingRows(view.tx, memberId);
    return {
      today: view.today,
      kept: rows.filter(({ id }) => view.accounts.some((account) => account.id === id && account.keptByHand)),
      names: rows.map(({ name }) => name),
      imports: await readImports(view.tx, { memberId }),
      asked: request.accountId ? await ownKeptAccount(view.tx, memberId, request.accountId) : undefined,
    };
  });
  const answers: Answers = validate(answersSchema, request);
  const maskInName = DIGITS_IN_NAME.exec(request.fileName ?? '')?.[1] ?? null;

  async function readFor(account?: Account, type = account?.type): Promise<Reading> {
    const asker = new Asker(answers, memoryOf(importsInto(account?.id, imports), file.layout));
    const statement = await file.read({ today, type, mask: account?.mask, asker });
    const name = request.name?.trim() || newName(file.bank, type ?? statement.type, names);
    const destination = account ?? { id: null, name, type: type ?? statement.type };
    const { id, type: chosenType } = destination;
    return {
      statement,
      layout: file.layout,
      asker,
      account,
      destination: { id, name: destination.name, type: chosenType },
      mask: statement.mask ?? maskInName,
    };
  }
  if (asked || request.type) return readFor(asked, asked?.type ?? request.type);

  const masks = file.masks.length ? file.masks : [maskInName];
  const numbered = kept.find(({ mask }) => mask && masks.includes(mask) && !answers.account);
  if (numbered) return readFor(numbered);

  const possible = kept.filter(({ mask }) => !mask || !file.masks.length || answers.account);
  const sameLayout = imports
    .filter(({ layout }) => layout === file.layout)
    .sort((one, other) => other.created_at - one.created_at);
  const usual =
    file.layout === 'ofx'
      ? undefined
      : sameLayout.map(({ account_id }) => possible.find(({ id }) => id === account_id)).find(Boolean);
  const first = await readFor(usual && !(usual.mask && maskInName) ? usual : undefined);
  const fitting = possible.filter(({ mask }) => !mask || !first.mask || mask === first.mask);
  const proposed = await likeliest(context, memberId, first, fitting, imports);
  return proposed === first.account ? first : readFor(proposed);
}

/** The account that has the file's rows, or failing that the only one that the file could be continuing. */
async function likeliest(
  context: Context,
  memberId: string,
  reading: Reading,
  accounts: Account[],
  imports: ImportRow[],
): Promise<Account | undefined> {
  const { rows, type } = reading.statement;
  const [from = '', through = ''] = [rows[0]?.date, rows.at(-1)?.date];
  if (!accounts.length) return undefined;
  const stored = await context.reader
    .free()
    .selectFrom('transactions')
    .where('member_id', '=', memberId)
    .where('date', '>=', from)
    .where('date', '<=', through)
    .select(['account_id', 'date', 'amount_cents'])
    .orderBy('date')
    .limit(ROWS_COMPARED)
    .execute();
  const inFile = new Set(rows.slice(0, ROWS_COMPARED).map(({ date, amountCents }) => `${date} ${amountCents}`));
  const overlaps = accounts.map((account) => {
    const own = stored.filter(({ account_id }) => account_id === account.id);
    const equal = own.filter(({ date, amount_cents }) => inFile.has(`${date} ${amount_cents}`)).length;
    return {
      account,
      equal,
      agrees: 2 * equal > own.length,
      differs: own.length >= ROWS_THAT_TELL && 2 * equal < own.length,
    };
  });
  const [best] = overlaps.filter(({ agrees }) => agrees).sort((one, other) => other.equal - one.equal);
  if (best && (best.equal >= ROWS_THAT_TELL || best.account.type === type)) return best.account;

  const open = overlaps.filter(({ differs }) => !differs).map(({ account }) => account);
  if (reading.account && open.includes(reading.account)) return reading.account;
  const unfilled = open.filter((account) => account.type === type && !importsInto(account.id, imports).length);
  return unfilled.length === 1 ? unfilled[0] : undefined;
}

function newName(bank: string | null, type: AccountType, taken: readonly string[]): string {
  const kind = ACCOUNT_TYPE_NAMES[type];
  const name = (bank ? `${bank} ${type === 'creditCard' ? 'Card' : kind}` : kind).slice(
    0,
    LIMITS_OF_USE.nameLength - 4,
  );
  for (let count = 1; ; count++) {
    const numbered = count > 1 ? `${name} ${count}` : name;
    if (!taken.includes(numbered)) return numbered;
  }
}
