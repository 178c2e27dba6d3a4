import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Refusal } from '../../core/api';

type Fault = (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;

/**
 * Makes the real server delay, fail or refuse. `route` is the start of "METHOD /path", so '' is every request.
 * Each switch returns the function that turns it off.
 */
export function createFaults() {
  const before = new Map<Fault, string>();
  const after = new Map<Fault, string>();
  const requests: string[] = [];
  const holds = new Set<() => void>();

  function turnOn(stage: Map<Fault, string>, route: string, fault: Fault) {
    stage.set(fault, route);
    return () => void stage.delete(fault);
  }

  async function run(stage: Map<Fault, string>, request: FastifyRequest, reply: FastifyReply) {
    for (const [fault, route] of [...stage]) {
      if (!reply.sent && `${request.method} ${request.url}`.startsWith(route)) await fault(request, reply);
    }
  }

  /** `reached` resolves when a request is being held; `release` lets them all go on. */
  function hold(stage: Map<Fault, string>, route: string) {
    let arrive!: () => void;
    let letGo!: () => void;
    const reached = new Promise<void>((resolve) => (arrive = resolve));
    const released = new Promise<void>((resolve) => (letGo = resolve));
    const turnOff = turnOn(stage, route, () => (arrive(), released));
    const release = () => (turnOff(), letGo());
    holds.add(release);
    return { reached, release };
  }

  const refuse = (route: string, status: number, error: Refusal) =>
    turnOn(before, route, async (_request, reply) => reply.code(status).send({ error }));

  return {
    /** Every request so far, as "METHOD /path". */
    requests,
    refuse,
    fail: (route: string, status = 500) =>
      refuse(route, status, { code: 'internal', message: 'Something went wrong on our side.' }),
    answerWith: (route: string, json: object) => turnOn(before, route, async (_request, reply) => reply.send(json)),
    /** As a Wi-Fi network's sign-in page does. */
    answerWithPage: (route: string) =>
      turnOn(before, route, async (_request, reply) => reply.type('text/html').send('<h1>Welcome aboard</h1>')),
    delay: (route: string, ms: number) => turnOn(before, route, () => sleep(ms)),
    /** The request waits before the server acts on it. */
    holdRequest: (route: string) => hold(before, route),
    /** The server acts, and its reply waits, growing old. */
    holdReply: (route: string) => hold(after, route),
    /** The server acts, and its reply never arrives. */
    loseReply: (route: string) => turnOn(after, route, async (request) => request.socket.destroy()),
    /** Connections break, as when the server is down or out of reach. */
    cutOff: (route = '') =>
      turnOn(before, route, async (request, reply) => {
        reply.hijack();
        request.socket.destroy();
      }),
    clear() {
      before.clear();
      after.clear();
      for (const release of holds) release();
    },
    install(app: FastifyInstance) {
      app.addHook('onRequest', (request, reply) => {
        requests.push(`${request.method} ${request.url}`);
        return run(before, request, reply);
      });
      app.addHook('onSend', (request, reply) => run(after, request, reply));
    },
  };
}
