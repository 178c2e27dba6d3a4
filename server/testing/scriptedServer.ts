import assert from 'node:assert/strict';
import type { LinkProgress, LinkRequest, LinkStarted } from '../../core/accounts/api';
import type { BankEvent } from '../providers/bankProvider';
import { clientOf } from './client';
import type { ScriptedAccounts, ScriptedBank } from './scriptedBank';
import { ScriptedProvider } from './scriptedProvider';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';
import { eventually } from './time';

type Caller = Pick<ReturnType<typeof clientOf>, 'call'>;

/** Resolves once no sync is running or due, and no link is being completed. */
export function syncsSettled({ context: { db, provider } }: Pick<TestServer, 'context'>) {
  return eventually(async () => {
    const syncs = db.selectFrom('institutions').select('id').where('provider', '=', provider.name);
    const links = db.selectFrom('link_grants').select('id').where('state', '=', 'waiting').where('failures', '=', 0);
    const busy = await syncs.where('next_sync_at', '<=', Date.now()).unionAll(links).execute();
    assert.deepEqual(busy, [], 'a sync is still under way');
  });
}

/**
 * The real server, with banks that the test scripts:
 *
 *     const pine = server.bank('Pine Bank', EVERYDAY_ACCOUNTS);
 *     await server.link(member, pine);
 *     pine.add('checking', -42_10, 'Corner Grocer');
 *     await server.sync(pine);
 */
export async function startScriptedServer(options: TestServerOptions = {}, provider = new ScriptedProvider()) {
  const server = await startTestServer({ ...options, provider: async () => provider });
  const webhook = (event: BankEvent) => clientOf(server).call('POST', '/webhooks/bank', event);

  /** Tells the server that the bank has news, without waiting for the sync. */
  async function notify(bank: ScriptedBank) {
    await Promise.all(bank.liveConnections.map(({ itemId }) => webhook({ kind: 'changed', itemId })));
  }

  /** Resolves once the server has saved all that these banks hold, or has recorded their trouble. */
  async function sync(...banks: ScriptedBank[]) {
    await Promise.all(banks.map(notify));
    await syncsSettled(server);
  }

  /** Ends a hosted page that the app opened, by default the latest. */
  async function finishLink(...ending: Parameters<ScriptedProvider['finishLink']>) {
    await webhook(provider.finishLink(...ending));
  }

  /** Links a bank, or with `institutionId` signs in to it again, and waits for its first sync. */
  async function link(member: Caller, bank: ScriptedBank, request: LinkRequest = {}) {
    const { id, url } = await member.call<LinkStarted>('POST', '/links', request);
    await finishLink([bank], url);
    const progress = await eventually(async () => {
      const reply = await member.call<LinkProgress>('GET', `/links/${id}`);
      assert.notEqual(reply.status, 'waiting');
      return reply;
    });
    await syncsSettled(server);
    return progress;
  }

  const bank = (name?: string, accounts?: ScriptedAccounts) => provider.bank(name, accounts);
  return { ...server, provider, bank, link, finishLink, notify, sync, webhook };
}
