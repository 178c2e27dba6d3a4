import { STATEMENT_LIMITS } from '../../../core/statements/limits';
import { groupDigits } from '../../../core/text';
import { Refused, tooLarge } from '../../http/refusals';
import { foreignCurrencyIn } from './vocabulary';
import { cleanText } from './wording';

const WHICH_DOWNLOAD = 'On your bank’s activity page, choose the CSV, OFX, QFX or QBO download.';
const LONGEST_QUOTE = 40;

const refuse = (code: string, message: string): Refused => new Refused(400, { code, message });

export const wrongKind = (what: string): Refused => refuse('wrongKind', `${what} ${WHICH_DOWNLOAD}`);

export const noTable = (): Refused => wrongKind('We couldn’t find a column of dates and one of amounts in this file.');

export const noRows = (): Refused =>
  refuse('noRows', 'This file has no transactions in it. Download it again with a wider range of dates.');

export const bankError = (): Refused =>
  refuse('noRows', 'Your bank sent an error message in place of transactions. Sign in there and download it again.');

export const cutShort = (line?: number): Refused =>
  refuse('cutShort', `This file is cut short${line ? `, at line ${line}` : ''}. Download it again from your bank.`);

export const otherCurrency = (currency: string): Refused =>
  refuse('otherCurrency', `This file is in another currency (${quoted(currency)}). We can only count US dollars.`);

export const walletFile = (wallet: string): Refused =>
  refuse('wrongKind', `We can’t read ${wallet} files. What moves to or from your bank is in the bank’s own file.`);

export const noDirections = (): Refused =>
  refuse(
    'ambiguous',
    'This file doesn’t show which rows are money in and which are money out. Try the OFX or QFX download.',
  );

export const tooManyAccounts = (): Refused =>
  refuse('wrongKind', 'This file holds too many accounts. Download them one at a time.');

export const tooManyRows = (): Refused =>
  tooLarge(`This file has over ${groupDigits(STATEMENT_LIMITS.rowsPerFile)} rows. Download a shorter range of dates.`);

export const unreadableLine = (line: number, why: string): Refused =>
  refuse(
    'unreadableRow',
    `We couldn’t read line ${line}: ${why}. Nothing was added. Fix it or download the file again.`,
  );

export function unreadableValue(line: number, kind: 'date' | 'amount', text: string): Refused {
  const currency = kind === 'amount' && foreignCurrencyIn(text);
  if (currency) return otherCurrency(currency);
  const article = kind === 'date' ? 'a' : 'an';
  return unreadableLine(
    line,
    text ? `“${quoted(text)}” isn’t ${article} ${kind} that we can be sure of` : `it has no ${kind}`,
  );
}

const quoted = (text: string): string => cleanText(text).slice(0, LONGEST_QUOTE);
