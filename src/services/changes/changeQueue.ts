import type { Change, RefusedChange } from '../../types/changes';
import { newId } from '../../utils/newId';
import { failedWith } from '../../utils/requestFailure';
import { createStore } from '../../utils/store';
import type { StoredEntries } from '../deviceStorage';
import { withReminderId } from './reminderEdits';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Each has a storage entry of its own, so that two browser tabs never write over each other's. */
interface Entry {
  key: string;
  change: Change;
  /** Why the server refused it. */
  reason?: string;
}

export interface QueueState {
  /** What the server has taken since the app started. Older replies still need these laid over them. */
  accepted: readonly Change[];
  waiting: readonly Entry[];
  refused: readonly RefusedChange[];
}

interface QueueOptions {
  storage: StoredEntries;
  signal: AbortSignal;
  send(change: Change): Promise<string | void>;
  /** Awaited before an accepted change leaves storage, so that a stored snapshot can take it in first. */
  onAccepted(): Promise<void>;
  /** After a run of sending, with the changes that the server took or refused. */
  onSettled(changes: Change[]): void;
}

export function changesSince({ accepted, waiting }: QueueState, acceptedBefore: number): Change[] {
  return [...accepted.slice(acceptedBefore), ...waiting.map(({ change }) => change)];
}

/** One member's offline changes: stored first, then shown, then sent in order until the server answers each. */
export class ChangeQueue {
  readonly state = createStore<QueueState>({ accepted: [], waiting: [], refused: [] });
  private lastOrder = 0;
  private storing = true;
  private sending = false;
  /** Entries that are dealt with and that storage would not yet let go. */
  private readonly spentKeys = new Set<string>();
  private retryMs = FIRST_RETRY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private adding: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: QueueOptions) {
    options.signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  async load(): Promise<void> {
    const entries = await this.options.storage.readAll<Entry>();
    this.lastOrder = Number.parseInt(entries.at(-1)?.key ?? '0', 10);
    this.update({
      waiting: entries.filter(({ reason }) => !reason),
      refused: entries.flatMap(({ reason, ...entry }) => (reason ? [{ ...entry, reason }] : [])),
    });
  }

  /** Rejects, with nothing changed on screen, if the device cannot store it. */
  add(change: Change): Promise<void> {
    const added = this.adding.then(() => this.store(change));
    this.adding = added.catch(() => undefined);
    return added;
  }

  /** For a member who has left the device for good. */
  storeNoMore(): void {
    this.storing = false;
  }

  async dismiss(key: string): Promise<void> {
    await this.options.storage.remove(key);
    this.update({ refused: this.state.get().refused.filter((entry) => entry.key !== key) });
  }

  async flush(): Promise<void> {
    if (this.sending) return;
    this.sending = true;
    clearTimeout(this.retryTimer);
    const settled: Change[] = [];
    try {
      await this.removeSpent();
      for (let entry; !this.options.signal.aborted && (entry = this.state.get().waiting[0]);) {
        await this.settle(entry);
        settled.push(entry.change);
        await this.removeSpent();
        this.retryMs = FIRST_RETRY_MS;
      }
    } catch {
      if (!this.options.signal.aborted) this.retryTimer = setTimeout(() => void this.flush(), this.retryMs);
      this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
    } finally {
      this.sending = false;
    }
    if (settled.length && !this.options.signal.aborted) this.options.onSettled(settled);
  }

  private async store(change: Change): Promise<void> {
    if (!this.storing) return;
    this.lastOrder = Math.max(Date.now(), this.lastOrder + 1);
    const entry = { key: `${String(this.lastOrder).padStart(15, '0')}-${newId()}`, change };
    await this.options.storage.write(entry.key, entry);

    // A note that saves itself while it is typed is one change, not one for each pause.
    const { waiting } = this.state.get();
    const outdated = waiting.find((earlier) => isSameNote(earlier.change, change));
    this.update({ waiting: [...waiting.filter((earlier) => earlier !== outdated), entry] });
    if (outdated) this.spentKeys.add(outdated.key);
    await this.removeSpent().catch(() => undefined);
    void this.flush();
  }

  private async settle({ key, change }: Entry): Promise<void> {
    const { storage, send, onAccepted } = this.options;
    const others = (): Entry[] => this.state.get().waiting.filter((entry) => entry.key !== key);
    try {
      const serverId = await send(change);
      if (serverId && 'reminder' in change) await this.adoptReminderId(change.reminder.id, serverId);
    } catch (error) {
      // A reply with no code came from a proxy, and says nothing about the change.
      if (!failedWith(error, 400, 404, 409) || !error.code) throw error;
      const refusal = { key, change, reason: error.message };
      await storage.write(key, refusal).catch(() => this.spentKeys.add(key));
      return this.update({ waiting: others(), refused: [...this.state.get().refused, refusal] });
    }
    this.update({ waiting: others(), accepted: [...this.state.get().accepted, change] });
    // The server has it, so a device too full for the snapshot loses nothing.
    await onAccepted().catch(() => undefined);
    this.spentKeys.add(key);
  }

  /** Nothing later is sent until this has worked, or a restart would send an old change over a newer one. */
  private async removeSpent(): Promise<void> {
    for (const key of this.spentKeys) {
      await this.options.storage.remove(key);
      this.spentKeys.delete(key);
    }
  }

  private async adoptReminderId(ownId: string, id: string): Promise<void> {
    if (ownId === id) return;
    const before = this.state.get().waiting;
    const waiting = before.map((entry) => {
      const change = withReminderId(entry.change, ownId, id);
      return change === entry.change ? entry : { ...entry, change };
    });
    this.update({ waiting });
    const renamed = waiting.filter((entry, index) => entry !== before[index]);
    await Promise.all(renamed.map((entry) => this.options.storage.write(entry.key, entry)));
  }

  private update(part: Partial<QueueState>): void {
    this.state.set({ ...this.state.get(), ...part });
  }
}

function isSameNote(one: Change, other: Change): boolean {
  return one.kind === 'note' && other.kind === 'note' && one.transactionId === other.transactionId;
}
