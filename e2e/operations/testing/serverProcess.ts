import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { TestContext } from 'node:test';
import { freePort } from '../../../server/testing/testServer';

interface Launch {
  env: Record<string, string>;
  cwd?: string;
}

/** Runs a command that starts the server, on a free port, and resolves when it is ready. */
export async function launchServer(t: Pick<TestContext, 'after'>, [program, ...words]: string[], launch: Launch) {
  const port = await freePort();
  const child = spawn(program, words, {
    cwd: launch.cwd,
    env: { PATH: process.env.PATH, PORT: String(port), ...launch.env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  t.after(() => child.kill('SIGKILL'));
  let output = '';
  const ended = once(child, 'close').then(([code, signal]) => ({ code, signal, output }));
  const isReady = await new Promise<boolean>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => (output += text).includes('is ready at') && resolve(true));
    }
    ended.then(() => resolve(false), reject);
  });
  if (isReady) {
    const isAlive = () => child.exitCode === null && child.signalCode === null;
    return { url: `http://127.0.0.1:${port}`, child, ended, isAlive, output: () => output };
  }
  // Something else can take a free port while the server loads.
  if (output.includes('already in use')) return launchServer(t, [program, ...words], launch);
  throw new Error(`The server did not start:\n${output}`);
}
