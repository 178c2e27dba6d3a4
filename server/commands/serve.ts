import { localUrl, type ServerSettings } from '../environment';
import { startServer } from '../startServer';

/** Work that is cut off after this, such as a sync with a bank that hangs, is taken up again when its lease ends. */
const LONGEST_STOP_MS = 25_000;

export async function serve(settings: ServerSettings): Promise<string> {
  const server = await startServer(settings);
  let stopping: Promise<void> | undefined;
  // Ctrl-C under npm arrives twice, so a second signal does not cut the first short.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), LONGEST_STOP_MS).unref();
      stopping ??= server.stop();
    });
  }
  const listening = localUrl(settings.host, settings.port);
  const address = listening === settings.publicUrl ? listening : `${settings.publicUrl} (listening at ${listening})`;
  return `Mindful Budgeting is ready at ${address}`;
}
