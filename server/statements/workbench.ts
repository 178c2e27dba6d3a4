import { tooMany } from '../http/refusals';
import { createLines } from '../jobs/inLine';

const LARGE_BYTES = 512 * 1024;
const MOST_LARGE_WAITING = 6;
const RETRY_SECONDS = 20;

/** The files that this process has in hand. Large ones take turns, which bounds the memory that they use. */
export class Workbench {
  private readonly shares = new Map<string, { share: number }>();
  private readonly inLine = createLines();
  private largeWaiting = 0;

  shareOf(memberId: string): number | null {
    return this.shares.get(memberId)?.share ?? null;
  }

  async take<Result>(
    memberId: string,
    size: number,
    work: (report: (share: number) => void) => Promise<Result>,
  ): Promise<Result> {
    const large = size > LARGE_BYTES;
    if (large && this.largeWaiting >= MOST_LARGE_WAITING) {
      throw tooMany('We’re reading several large files just now. Try again in a moment.', RETRY_SECONDS);
    }
    const progress = { share: 0 };
    this.shares.set(memberId, progress);
    const run = (): Promise<Result> => work((share) => (progress.share = share));
    if (large) this.largeWaiting += 1;
    try {
      return await (large ? this.inLine(run) : run());
    } finally {
      if (large) this.largeWaiting -= 1;
      if (this.shares.get(memberId) === progress) this.shares.delete(memberId);
    }
  }
}
