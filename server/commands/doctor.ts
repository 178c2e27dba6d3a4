// Checks an installation and changes nothing in it.
import { existsSync, statSync } from 'node:fs';
import { countOf } from '../../core/text';
import { freeBytes } from '../db/diskRoom';
import { isUpToDate } from '../db/migrate';
import { placeOf, sqlitePath } from '../db/open';
import type { Db } from '../db/tables';
import type { ServerSettings } from '../environment';
import { OperatorError } from '../operatorError';
import { BankTrouble } from '../providers/bankProvider';
import { keyThatFits } from '../secrets/installationKey';
import { openExisting } from '../upkeep/liveDatabase';

const MEGABYTE = 1024 * 1024;
const SPARE_BYTES = 100 * MEGABYTE;
const OVERDUE_MS = 15 * 60_000;
const PATIENCE_MS = 10_000;

export async function doctor(settings: ServerSettings): Promise<string> {
  const lines: string[] = [];
  let healthy = true;
  async function check(name: string, look: () => string | Promise<string>): Promise<void> {
    try {
      lines.push(`ok    ${name}: ${await look()}`);
    } catch (error) {
      healthy = false;
      lines.push(`FIX   ${name}: ${(error as Error).message}`);
    }
  }

  let db: Db | undefined;
  await check('Settings', () => `Valid. Sign-ups are ${settings.signUps === 'open' ? 'open' : 'by invite'}.`);
  await check('Database', async () => {
    db = await openExisting(settings);
    const tables = (await isUpToDate(db)) ? 'is up to date' : 'will be upgraded when the server starts';
    return `The one ${placeOf(settings)} ${tables}.`;
  });
  const opened = db;
  if (opened) {
    await check('Key', async () => `${(await keyThatFits(opened, settings)).source} fits the database.`);
    await check('Syncs', () => overdueSyncs(opened, settings));
    await opened.destroy();
  }
  await check('Disk', () => diskRoom(settings));
  await check('Public address', () => publicAddress(settings));
  await check('Bank provider', () => providerKeys(settings));

  if (!healthy) throw new OperatorError(lines.join('\n'));
  return lines.join('\n');
}

async function overdueSyncs(db: Db, { plaid }: ServerSettings): Promise<string> {
  const { total, overdue } = await db
    .selectFrom('institutions')
    .select(({ fn }) => [
      fn.countAll<number>().as('total'),
      fn
        .countAll<number>()
        .filterWhere('next_sync_at', '<', Date.now() - OVERDUE_MS)
        .as('overdue'),
    ])
    .where('provider', '=', plaid ? 'plaid' : 'practice')
    .executeTakeFirstOrThrow();
  const words = `${overdue} of ${countOf(total, 'bank')} overdue for a sync.`;
  if (overdue) throw new Error(`${words} Is the server running?`);
  return words;
}

function diskRoom({ dataDir, databaseUrl }: ServerSettings): string {
  if (databaseUrl || !dataDir || !existsSync(sqlitePath(dataDir))) return 'No SQLite file is in use.';
  const free = freeBytes({ dataDir, databaseUrl });
  const words = `${countOf(Math.floor(free / MEGABYTE), 'megabyte')} free.`;
  // An upgrade makes a copy, and rewrites the file through its log.
  const needed = 2 * statSync(sqlitePath(dataDir)).size + SPARE_BYTES;
  if (free < needed) throw new Error(`${words} Keep at least ${Math.ceil(needed / MEGABYTE)}.`);
  return words;
}

async function publicAddress({ publicUrl, plaid }: ServerSettings): Promise<string> {
  const health = await fetch(`${publicUrl}/health`, { signal: AbortSignal.timeout(PATIENCE_MS) })
    .then((reply) => reply.json() as Promise<{ status?: string }>)
    .catch(() => undefined);
  if (health?.status !== 'ok')
    throw new Error(`The server does not answer at ${publicUrl}. Start it, or check PUBLIC_URL.`);
  if (plaid?.env === 'production' && !publicUrl.startsWith('https:')) {
    throw new Error('Phones and Plaid’s webhooks need an https:// address. Set PUBLIC_URL.');
  }
  return `The server answers at ${publicUrl}.`;
}

async function providerKeys({ plaid, publicUrl }: ServerSettings): Promise<string> {
  if (!plaid) return 'No Plaid keys are set, so the practice bank serves.';
  const { createPlaidProvider } = await import('../providers/plaid/plaidProvider');
  const provider = createPlaidProvider({ ...plaid, webhookUrl: publicUrl, timeoutMs: PATIENCE_MS });
  await provider.searchBanks('bank').catch((error: Error) => {
    const refused = error instanceof BankTrouble && error.trouble === 'misconfigured';
    throw new Error(`${error.message} ${refused ? 'Check the keys and PLAID_ENV.' : 'Try again in a moment.'}`);
  });
  return `Plaid takes the keys for ${plaid.env}.`;
}
