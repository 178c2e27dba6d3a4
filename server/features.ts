import type { FastifyInstance } from 'fastify';
import type { About } from '../core/members/api';
import { addAlerts } from './alerts/feature';
import { requireSignIn } from './auth/guard';
import { addBalance } from './balance/feature';
import { addBankFeed } from './banks/feed';
import { billRoutes } from './bills/routes';
import type { Context } from './context';
import { addFinding } from './finding/feature';
import { PUBLIC, PUBLIC_UNMETERED } from './http/access';
import { compressReplies } from './http/compression';
import { noticeUntrustedProxies } from './http/proxyNotice';
import { addReplyHeaders, limitRates } from './http/safeguards';
import { serveWebApp } from './http/webApp';
import { transactionRoutes } from './inbox/routes';
import { leavingRoutes } from './membership/leaving';
import { memberRoutes } from './membership/routes';
import { authRoutes } from './membership/signInRoutes';
import { resendJob } from './push/outbox';
import type { OutboxChannel } from './push/outboxChannel';
import { pushRoutes } from './push/routes';
import { ringJob } from './reminders/ringing';
import { reminderRoutes } from './reminders/routes';
import { snapshotRoutes } from './snapshot/routes';
import { addStatements } from './statements/feature';
import { supportRoutes } from './support/routes';
import { pruningJob } from './upkeep/pruning';

/** Every hook, route and job. */
export async function addFeatures(app: FastifyInstance, context: Context, channel: OutboxChannel): Promise<void> {
  const { settings, provider, jobs } = context;
  await addReplyHeaders(app, settings);
  await compressReplies(app);
  noticeUntrustedProxies(app);
  requireSignIn(app, context);
  await limitRates(app, settings);

  app.get('/health', PUBLIC_UNMETERED, async () => ({ status: 'ok' }));
  app.get('/about', PUBLIC, async (): Promise<About> => {
    return {
      contactEmail: settings.contactEmail,
      practice: provider.name === 'practice',
      inviteOnly: settings.signUps === 'invite',
    };
  });
  authRoutes(app, context);
  leavingRoutes(app, context);
  memberRoutes(app, context);
  pushRoutes(app, context, channel);
  snapshotRoutes(app, context);
  transactionRoutes(app, context);
  billRoutes(app, context);
  reminderRoutes(app, context);
  supportRoutes(app, context);
  await addAlerts(app, context);
  await addBalance(app, context);
  await addFinding(app, context);
  await addStatements(app, context);
  await addBankFeed(app, context);
  await serveWebApp(app, settings.webDir);

  jobs.add(ringJob(context));
  jobs.add(resendJob(context));
  jobs.add(pruningJob(context));
}
