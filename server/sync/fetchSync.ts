import {
  type BankAccount,
  type BankChange,
  type BankChanges,
  type BankConnection,
  type BankProvider,
  isRemoval,
} from '../providers/bankProvider';

export interface Fetched extends BankChanges {
  connection: BankConnection;
  listed: BankAccount[];
  /** The accounts whose whole history is among the changes. */
  fromTheStart: 'all' | string[];
}

interface Source {
  provider: BankProvider;
  accessToken: string;
  cursor: string | null;
  signal: AbortSignal;
}

/** `joining` names accounts whose earlier transactions the cursor has already passed. */
export async function fetchSync(source: Source, joining: string[]): Promise<Fetched> {
  const { provider, accessToken, cursor, signal } = source;
  const past = joining.length ? await pastOf(source, joining) : [];
  const readMovements = async (): Promise<[BankChanges, BankAccount[]]> => [
    await provider.readChanges(accessToken, cursor, signal),
    // Read last, so that no balance is older than the transactions saved with it.
    await provider.listAccounts(accessToken, signal),
  ];
  const [[latest, listed], connection] = await Promise.all([readMovements(), provider.describe(accessToken, signal)]);
  const changes = past.length ? past.concat(latest.changes) : latest.changes;
  return { ...latest, changes, connection, listed, fromTheStart: cursor === null ? 'all' : joining };
}

async function pastOf({ provider, accessToken, signal }: Source, accountIds: string[]): Promise<BankChange[]> {
  const { changes } = await provider.readChanges(accessToken, null, signal);
  const kept = new Set<string>();
  return changes.filter((change) =>
    isRemoval(change) ? kept.has(change.removedId) : accountIds.includes(change.accountId) && kept.add(change.id),
  );
}
