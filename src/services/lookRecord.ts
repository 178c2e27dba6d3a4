// What this device last showed on Home.
import type { Look } from '../../core/balance/looks';
import { createStore } from '../utils/store';
import { cachedEntries } from './deviceStorage';

const ENTRY = 'looks';
/** After this long, the next look begins a new visit. */
const VISIT_MS = 30 * 60_000;

interface StoredLooks {
  earlier: Look;
  latest: Look;
  seenAt: number;
}

export class LookRecord {
  readonly earlier = createStore<Look | null>(null);
  private looks: StoredLooks | null = null;
  private readonly loaded: Promise<unknown>;

  constructor(
    private readonly memberId: string,
    private readonly signal: AbortSignal,
  ) {
    this.loaded = cachedEntries(memberId)
      .read<StoredLooks>(ENTRY)
      .then((stored) => (this.looks = stored?.earlier?.bills && stored.latest?.bills ? stored : null));
  }

  async see(latest: Look, mayBeFirst: boolean): Promise<void> {
    await this.loaded;
    const { looks } = this;
    if (looks) this.keep(Math.abs(Date.now() - looks.seenAt) > VISIT_MS ? looks.latest : looks.earlier, latest);
    else if (mayBeFirst) this.keep(latest, latest);
  }

  readonly catchUp = (): void => {
    if (this.looks) this.keep(this.looks.latest, this.looks.latest);
  };

  private keep(earlier: Look, latest: Look): void {
    if (this.signal.aborted) return;
    this.looks = { earlier, latest, seenAt: Date.now() };
    this.earlier.set(earlier);
    // If this is lost, the next visit only compares with an older one.
    cachedEntries(this.memberId)
      .write(ENTRY, this.looks)
      .catch(() => undefined);
  }
}
