import type { AccountType } from '../../../core/accounts/api';
import type { Day } from '../../../core/days';
import type { FileRow } from '../../../core/statements/api';
import { mapInTurns } from '../../ledger/turns';
import type { Asker } from './asker';
import { nameFirst } from './wording';

export interface Statement {
  /** Oldest first, and at least one. */
  rows: FileRow[];
  /** Signed as money, so a debt is negative. It holds every posted row, and is dated no earlier than the last. */
  closing: { cents: number; date: Day } | null;
  type: AccountType;
  mask: string | null;
}

export interface ReadingHints {
  today: Day;
  /** Of the account that the file is for, when that is known. */
  type?: AccountType;
  mask?: string | null;
  asker: Asker;
}

/** A file whose format is known. What its rows mean can depend on the account that they are for. */
export interface OpenFile {
  /** The same for every download of this kind. Answers are remembered under it. */
  layout: string;
  bank: string | null;
  /** The last four digits of each account that it names. */
  masks: string[];
  read(hints: ReadingHints): Promise<Statement>;
}

/** Without what was only needed for reading, which would keep the whole file in memory. */
export function bareRows(rows: readonly FileRow[]): Promise<FileRow[]> {
  return mapInTurns(rows, ({ date, amountCents, merchant, bankText, category, pending }) => {
    return { date, amountCents, ...nameFirst({ merchant, bankText }), category, pending };
  });
}
