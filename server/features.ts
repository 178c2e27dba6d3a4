import type { FastifyInstance } from 'fastify';
import type { About } from '../core/api';
import { PUBLIC, PUBLIC_UNMETERED, requireSignIn } from './auth/guard';
import { authRoutes } from './auth/routes';
import { addBankFeed } from './banks/feed';
import { billRoutes } from './bills/routes';
import type { Context } from './context';
import { compressReplies } from './http/compression';
import { addReplyHeaders, limitRates } from './http/safeguards';
import { serveWebApp } from './http/webApp';
import { pruningJob } from './jobs/pruning';
import { memberRoutes } from './members/routes';
import { resendJob } from './push/outbox';
import type { OutboxChannel } from './push/outboxChannel';
import { pushRoutes } from './push/routes';
import { ringJob } from './reminders/ringing';
import { reminderRoutes } from './reminders/routes';
import { snapshotRoutes } from './snapshot/routes';
import { supportRoutes } from './support/routes';
import { transactionRoutes } from './transactions/routes';

/** Every hook, route and job. */
export async function addFeatures(app: FastifyInstance, context: Context, channel: OutboxChannel): Promise<void> {
  const { settings, provider, jobs } = context;
  await addReplyHeaders(app, settings);
  await compressReplies(app);
  requireSignIn(app, context);
  await limitRates(app, settings);

  app.get('/health', PUBLIC_UNMETERED, async () => ({ status: 'ok' }));
  app.get('/about', PUBLIC, async (): Promise<About> => {
    return { contactEmail: settings.contactEmail, practice: provider.name === 'practice' };
  });
  authRoutes(app, context, channel);
  memberRoutes(app, context, channel);
  pushRoutes(app, context, channel);
  snapshotRoutes(app, context);
  transactionRoutes(app, context);
  billRoutes(app, context);
  reminderRoutes(app, context);
  supportRoutes(app, context);
  await addBankFeed(app, context);
  await serveWebApp(app, settings.webDir);

  jobs.add(ringJob(context));
  jobs.add(resendJob(context));
  jobs.add(pruningJob(context.db));
}
