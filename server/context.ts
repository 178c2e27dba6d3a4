import type { FastifyBaseLogger } from 'fastify';
import type { PushSender } from '../core/alerts/pushChannel';
import type { Reader } from './db/reader';
import type { Db } from './db/tables';
import type { ServerSettings } from './environment';
import type { JobRunner } from './jobs/runner';
import type { MemberChange } from './members/changeMember';
import type { LedgerFollower } from './members/following';
import type { BankProvider } from './providers/bankProvider';
import type { Sealer } from './secrets/sealer';

/** What every feature is given. */
export interface Context {
  db: Db;
  reader: Reader;
  settings: ServerSettings;
  log: FastifyBaseLogger;
  sealer: Sealer;
  push: PushSender;
  jobs: JobRunner;
  provider: BankProvider;
  /** Tells the member's listening devices, on every server, to look again. */
  wakeDevices(memberId: string): Promise<void>;
  followers: readonly LedgerFollower[];
  /** Takes the erasure that is noted on the member a step further. */
  erasePart(change: MemberChange): Promise<void>;
}
