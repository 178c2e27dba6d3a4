// What trouble at the provider means for an institution.
import type { FastifyBaseLogger } from 'fastify';
import type { Row } from '../db/tables';
import { BankTrouble, type Trouble } from '../providers/bankProvider';

type Standing = Pick<Row<'institutions'>, 'status' | 'problem'>;

/** A hiccup is shown only once it has gone on for this many tries. */
const HICCUPS_BEFORE_ERROR = 3;

export const IN_GOOD_STANDING = { status: 'active', problem: null, failures: 0 } as const;

export function standingAfter(trouble: Trouble, { status, problem }: Standing, failures: number): Standing {
  if (trouble === 'loginExpired') return { status: 'needsReauth', problem: 'loginExpired' };
  if (trouble === 'gone') return { status: 'needsReauth', problem: 'linkAgain' };
  if (trouble === 'unsupported') return { status: 'error', problem: 'unsupported' };
  // An outage says nothing new about a login that had already lapsed.
  const passing = status !== 'active' || (trouble === 'hiccup' && failures < HICCUPS_BEFORE_ERROR);
  return passing ? { status, problem } : { status: 'error', problem: 'outage' };
}

export function logTrouble(log: FastifyBaseLogger, during: string, error: unknown): void {
  if (!(error instanceof BankTrouble)) return log.error({ err: error, during }, 'The bank feed failed');
  const { code, trouble } = error;
  if (trouble !== 'misconfigured') return log.warn({ code, during }, 'The bank provider refused or did not answer');
  log.error({ code, during }, 'Plaid refused our keys or token. Check PLAID_CLIENT_ID, PLAID_SECRET and PLAID_ENV');
}
