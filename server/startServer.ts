import type { FastifyInstance } from 'fastify';
import type { PushSender } from '../core/alerts/pushChannel';
import { chooseProvider } from './banks/feed';
import type { Context } from './context';
import { openReader } from './db/reader';
import type { ServerSettings } from './environment';
import { addFeatures } from './features';
import { FOLLOWERS } from './followers';
import { createApp } from './http/createApp';
import { createJobRunner } from './jobs/runner';
import { erasePart } from './ledger/erasing';
import { OperatorError } from './operatorError';
import { createOutboxChannel } from './push/outboxChannel';
import { openSealer } from './secrets/installationKey';
import { noteMoveToPostgres, openToServe } from './upkeep/liveDatabase';
import { upgradeMembers, upgradeTables } from './upkeep/upgrade';

const DRAIN_MS = 5000;

export interface Substitutes {
  database?: typeof openToServe;
  push?: PushSender;
  provider?: typeof chooseProvider;
  /** Sees the server before it has any hook or route. */
  prepare?: (app: FastifyInstance) => void;
}

interface RunningServer {
  app: FastifyInstance;
  context: Context;
  /** Finishes the work in hand, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(settings: ServerSettings, substitutes: Substitutes = {}): Promise<RunningServer> {
  const db = await (substitutes.database ?? openToServe)(settings);
  const reader = await openReader(db, settings);
  const app = createApp(settings);
  const jobs = createJobRunner(db, app.log);
  const channel = createOutboxChannel({ db, reader, settings, jobs });
  const stop = async (): Promise<void> => {
    await Promise.all([channel.close(), drain(app)]);
    await jobs.stop();
    await reader.close();
    await db.destroy();
  };
  try {
    await upgradeTables(db, settings);
    if (settings.databaseUrl) noteMoveToPostgres(settings.dataDir);
    const push = substitutes.push ?? channel;
    const basics = {
      db,
      reader,
      settings,
      log: app.log,
      jobs,
      push,
      wakeDevices: channel.wake,
      followers: FOLLOWERS,
      erasePart,
      sealer: await openSealer(db, settings),
    };
    const context: Context = { ...basics, provider: await (substitutes.provider ?? chooseProvider)(basics) };
    substitutes.prepare?.(app);
    await addFeatures(app, context, channel);
    await upgradeMembers(context);
    await listen(app, settings);
    jobs.start();
    return { app, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function listen(app: FastifyInstance, { host, port }: ServerSettings): Promise<void> {
  await app.ready();
  await app.listen({ host, port }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `The server cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
    );
  });
}

/** Lets the requests in hand finish. A kept-alive connection would otherwise stay open long after its last reply. */
async function drain(app: FastifyInstance): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
