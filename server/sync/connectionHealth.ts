// What trouble at the provider means for an institution.
import type { FastifyBaseLogger } from 'fastify';
import type { Row } from '../db/tables';
import { BankTrouble, type Trouble } from '../providers/bankProvider';

type Health = Pick<Row<'institutions'>, 'status' | 'problem'>;

/** A hiccup is shown only once it has gone on for this many tries. */
const HICCUPS_BEFORE_ERROR = 3;

const CHECK_THE_KEYS = 'Plaid refused our keys or token. Check PLAID_CLIENT_ID, PLAID_SECRET and PLAID_ENV';
const ADVICE: Record<string, string> = {
  INVALID_API_KEYS: CHECK_THE_KEYS,
  INVALID_ACCESS_TOKEN: CHECK_THE_KEYS,
  INVALID_LINK_CUSTOMIZATION: 'Plaid needs a Data Transparency use case. Choose one in its dashboard, under Link',
  INVALID_FIELD:
    'Plaid refused a field. Check that PUBLIC_URL is public and that its dashboard allows PLAID_REDIRECT_URI',
  INVALID_PRODUCT: 'Plaid has not turned Transactions on for these keys. Ask for it in its dashboard',
};

export const HEALTHY = { status: 'active', problem: null, failures: 0 } as const;

export function healthAfter(trouble: Trouble, { status, problem }: Health, failures: number): Health {
  if (trouble === 'loginExpired') return { status: 'needsReauth', problem: 'loginExpired' };
  if (trouble === 'gone') return { status: 'needsReauth', problem: 'linkAgain' };
  if (trouble === 'unsupported') return { status: 'error', problem: 'unsupported' };
  // An outage says nothing new about a login that had already lapsed.
  const passing = status !== 'active' || (trouble === 'hiccup' && failures < HICCUPS_BEFORE_ERROR);
  return passing ? { status, problem } : { status: 'error', problem: 'outage' };
}

export function logTrouble(log: FastifyBaseLogger, during: string, error: unknown): void {
  if (!(error instanceof BankTrouble)) return log.error({ err: error, during }, 'The bank feed failed');
  const { code, trouble, requestId } = error;
  if (trouble !== 'misconfigured')
    return log.warn({ code, requestId, during }, 'The bank provider refused or did not answer');
  log.error({ code, requestId, during }, ADVICE[code] ?? 'Plaid refused the request as we made it');
}
