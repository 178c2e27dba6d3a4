import { type BankChange, type BankTransaction, isRemoval } from '../providers/bankProvider';
import { eachInTurns } from './turns';

/** All that one pass says about one transaction. */
export interface Report {
  item: BankTransaction;
  /** What it was while pending, when that came in the same pass. */
  hold: BankTransaction | null;
  /** Where the bank first mentioned it. */
  position: number;
}

export interface FoldedChanges {
  reports: Report[];
  /** The ids whose last word was a removal. */
  removedIds: Set<string>;
}

/** The ids that it may have had before, latest first. */
export function namedIds({ item, hold }: Report): string[] {
  if (!hold) return item.pendingId ? [item.pendingId] : [];
  return [item.pendingId, hold.id, hold.pendingId].filter((id) => id !== null);
}

/** Reduces a pass to one report for each transaction, so that how it was cut into pages makes no difference. */
export async function foldChanges(changes: readonly BankChange[]): Promise<FoldedChanges> {
  const reports = new Map<string, Report>();
  const removedIds = new Set<string>();

  await eachInTurns(changes, (change, position) => {
    if (isRemoval(change)) return void removedIds.add(change.removedId);
    const report = reports.get(change.id);
    if (!report) reports.set(change.id, { item: change, hold: null, position });
    else if (change.pending && !report.item.pending) return;
    else {
      if (report.item.pending && !change.pending) report.hold = report.item;
      report.item = change.pendingId ? change : { ...change, pendingId: report.item.pendingId };
    }
    removedIds.delete(change.id);
  });

  for (const report of reports.values()) {
    const named = report.item.pendingId === null ? undefined : reports.get(report.item.pendingId);
    if (!named || named === report) continue;
    reports.delete(named.item.id);
    report.hold = named.hold ?? named.item;
    report.position = Math.min(report.position, named.position);
  }

  return { reports: [...reports.values()].sort((one, other) => one.position - other.position), removedIds };
}
