import type { AccountType } from '../accounts/api';
import type { Instant } from '../api';
import type { Day } from '../days';
import type { MovementCategory } from '../movements/api';
import type { Answers } from './schemas';

/** What a file leaves open. The chosen `value` is sent again with the file, as the query value called `name`. */
export interface FileQuestion {
  name: keyof Answers;
  text: string;
  detail: string;
  options: { value: string; label: string; hint?: string }[];
}

export interface FileRow {
  date: Day;
  /** Negative is money out. */
  amountCents: number;
  merchant: string;
  bankText: string | null;
  category: MovementCategory | null;
  pending: boolean;
}

/** Where a file goes: an account that the member has, or a new one when `id` is null. */
export interface Destination {
  id: string | null;
  name: string;
  type: AccountType;
}

/** What a file changes, or would change. */
export interface ImportOutcome {
  added: number;
  repeated: number;
  from: Day;
  through: Day;
  /** Of the added rows, both as positive sums. */
  inCents: number;
  outCents: number;
  /** The account's afterwards, as an Account gives it. */
  balance: { cents: number; date: Day } | null;
  /** Why the member is then asked for the balance, if they are. */
  wantedBalance: WantedBalance['reason'] | null;
  newest: FileRow[];
  account: Destination;
  /** Anything that the member should know before saving. */
  cautions: string[];
  /** The questions that the file settled by itself or from memory, for the member to answer another way. */
  settled: (FileQuestion & { answer: string })[];
}

export type FilePreview = ImportOutcome | { question: FileQuestion };

export interface PastImport {
  id: string;
  fileName: string | null;
  importedAt: Instant;
  from: Day;
  through: Day;
  added: number;
  repeated: number;
  canUndo: boolean;
}

export interface ImportProgress {
  /** From 0 to 1, or null when this server process has no file of the member's in hand. */
  share: number | null;
}

export interface WantedBalance {
  accountId: string;
  /**
   * `none`: no file had one. `sameDay`: a row came for the day of a typed balance, which may or may not hold it.
   * `gap`: no file covers some of the days since the balance.
   */
  reason: 'none' | 'sameDay' | 'gap';
}

export interface StatementsPart {
  wantedBalances: WantedBalance[];
}
