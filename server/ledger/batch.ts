// What a source hands to the ledger.
import type { Day } from '../../core/days';
import type { AccountRow } from '../db/tables/ledger';
import type { BankTransaction } from '../providers/bankProvider';
import type { FoldedChanges } from './foldChanges';
import type { FeedPlan } from './planFeed';

/** One sync of a connection. Its transactions have ids, and can alert. */
export interface FeedBatch extends FoldedChanges {
  source: 'feed';
  /** The accounts that the connection feeds. Reports about any other are passed over. */
  accounts: readonly AccountRow[];
  /** Those that came with a balance. The others' last balances are moved by the batch. */
  freshIds: ReadonlySet<string>;
  historyComplete: boolean;
  /** Accounts came, went or changed with it. */
  reshaped: boolean;
}

export type FileRow = Omit<BankTransaction, 'id' | 'accountId' | 'pendingId'>;

/** A statement of one account kept by hand. Its rows have no ids, and never alert. */
export interface FileBatch {
  source: 'file';
  account: AccountRow;
  rows: readonly FileRow[];
  /** Earlier rows arrive as reviewed. */
  reviewFrom: Day;
  /** The days of the account's earlier files. */
  covered?: readonly { from: Day; through: Day }[];
}

export type Batch = FeedBatch | FileBatch;

/** The transaction that one of a file's rows became. */
export interface Placed {
  id: string;
  arrival: number;
  /** False when it was there already. */
  added: boolean;
}

export interface BatchPlan extends FeedPlan {
  /** What each of a file's rows becomes, in order. A feed's rows have ids of their own, so for one there are none. */
  placed: Placed[];
}
