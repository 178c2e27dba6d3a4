import { countOf } from '../../../core/text';
import { tooManyAccounts } from './problems';
import type { ReadingHints } from './statement';

const MOST_ACCOUNTS = 30;

interface AccountInFile {
  /** Holds no more of its number than the last four digits. */
  label: string;
  mask: string | null;
  rowCount: number;
}

/** The one to read, of a file's accounts. */
export function whichAccount<One extends AccountInFile>(
  accounts: One[],
  { asker, mask }: ReadingHints,
): One | undefined {
  if (accounts.length < 2) return accounts[0];
  if (accounts.length > MOST_ACCOUNTS) throw tooManyAccounts();
  const options = accounts.map(({ label, rowCount }, index) => {
    const namesakes = accounts.slice(0, index).filter((other) => other.label === label).length;
    const value = namesakes ? `${label} (${namesakes + 1})` : label;
    return { value, label: value, hint: countOf(rowCount, 'transaction') };
  });
  const own = options.filter((_, index) => mask && accounts[index]?.mask === mask);
  const answer = asker.settle(
    { name: 'account', text: 'Which account should we read?', detail: 'This file holds more than one.', options },
    { plain: own.length === 1 ? own[0]?.value : undefined },
  );
  return accounts[options.findIndex(({ value }) => value === answer)];
}
