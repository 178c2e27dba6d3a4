import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { createPracticeProvider } from '../practice/practiceProvider';
import { practiceRoutes } from '../practice/routes';
import type { BankProvider } from '../providers/bankProvider';
import { syncJob } from '../sync/syncing';
import { accountRoutes } from './accountRoutes';
import { hearBankEvent } from './events';
import { grantJob } from './grants';
import { linkJob } from './links';
import { revocationJob } from './revocations';
import { bankRoutes, WEBHOOK_PATH } from './routes';
import { markSandboxLogins } from './sandbox';

export async function chooseProvider(basics: Omit<Context, 'provider'>): Promise<BankProvider> {
  const { plaid, publicUrl } = basics.settings;
  if (!plaid) return createPracticeProvider(basics);
  // Plaid's package is slow to load and large in memory.
  const { createPlaidProvider } = await import('../providers/plaid/plaidProvider');
  return createPlaidProvider({ ...plaid, webhookUrl: publicUrl + WEBHOOK_PATH });
}

/** Adds the bank feed's routes and background work. */
export async function addBankFeed(app: FastifyInstance, context: Context): Promise<void> {
  await markSandboxLogins(context);
  bankRoutes(app, context);
  accountRoutes(app, context);
  if (context.provider.name === 'practice') {
    await app.register((scope) => practiceRoutes(scope, context, (event) => hearBankEvent(context, event)));
  }
  context.jobs.add(syncJob(context));
  context.jobs.add(grantJob(context));
  context.jobs.add(linkJob(context));
  context.jobs.add(revocationJob(context));
}
