// What this device has shown and scheduled for a member. The system keeps no memory of either.
import type { Day } from '../../../core/days';
import type { StoredEntries } from '../deviceStorage';

const ENTRY = 'alerts';
const KEPT_IDS = 500;
const KEPT_RINGS = 100;

/** A reminder that the phone itself will ring. */
export interface PlannedRing {
  id: string;
  /** The notification that rings it, where that is the one of another reminder from the same payer. */
  rungWith?: string;
  transactionId: string;
  dueDate: Day;
  at: number;
  body: string;
  quiet: boolean;
  /** The server has not been told of this date, and may yet give it another date or id. */
  unsent: boolean;
}

/** A reminder that the phone has rung, and whose copy from the server has not come. */
interface PastRing {
  transactionId: string;
  dueDate: Day;
  /** The last date that the server's copy can carry. Null until the server has been told. */
  through: Day | null;
}

export interface AlertRecord {
  shownIds: string[];
  planned: PlannedRing[];
  rung: PastRing[];
  lastTap: string | null;
  /** How long the phone had been awake at the last look at its schedule. */
  awakeMs: number | null;
}

export const notificationOf = ({ id, rungWith = id }: PlannedRing): string => rungWith;

export const blankRecord = (): AlertRecord => ({ shownIds: [], planned: [], rung: [], lastTap: null, awakeMs: null });

/** Saves what `work` did to the record, also when it fails part of the way. Call it in turn. */
export async function withRecord<Result>(
  storage: StoredEntries,
  work: (record: AlertRecord) => Promise<Result>,
): Promise<Result> {
  const record = { ...blankRecord(), ...(await storage.read<AlertRecord>(ENTRY)) };
  const before = JSON.stringify(record);
  try {
    return await work(record);
  } finally {
    if (JSON.stringify(record) !== before) await storage.write(ENTRY, record);
  }
}

/** The newest batch is kept whole, however large, since another reader may be holding the same one. */
export function noteShown(record: AlertRecord, ids: readonly string[]): void {
  if (ids.length) record.shownIds = [...record.shownIds.slice(-KEPT_IDS), ...ids];
}

export function noteRung(
  record: AlertRecord,
  { id, transactionId, dueDate, unsent }: Pick<PlannedRing, 'id' | 'transactionId' | 'dueDate' | 'unsent'>,
): void {
  noteShown(record, [id]);
  record.rung = [...record.rung.slice(-KEPT_RINGS), { transactionId, dueDate, through: unsent ? null : dueDate }];
}

/** Whether the server's message for that transaction and date would be this ring over again. */
export function repeats(ring: PastRing, transactionId: string | null, dueDate: Day): boolean {
  return ring.transactionId === transactionId && dueDate >= ring.dueDate && dueDate <= (ring.through ?? dueDate);
}
