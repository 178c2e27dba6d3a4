// The practice bank's two pages. The token in the address is the only sign-in that they have.
import formBody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { singleLine } from '../../core/text';
import type { Context } from '../context';
import { PUBLIC } from '../http/access';
import { changeMember, type MemberChange } from '../members/changeMember';
import type { BankEvent } from '../providers/bankProvider';
import { act, type Typed } from './actions';
import { practiceBank } from './catalog';
import { connect, findEntry, loginBehind, type PracticeLogin, readFunds, readHolds, setExpired } from './logins';
import { controlPage, type ControlView } from './pages/controlPage';
import { linkPage } from './pages/linkPage';
import type { Markup } from './pages/markup';
import { EXPIRED_PAGE, PAGE_POLICY } from './pages/parts';
import { CONTROL_PATH, findVisit, LINK_PATH, type Visit } from './visits';

function textIn(fields: unknown, name: string): string {
  const value = (Object(fields) as Record<string, unknown>)[name];
  return typeof value === 'string' ? value : '';
}

const show = (reply: FastifyReply, content: Markup, status = 200): FastifyReply =>
  reply.code(status).type('text/html; charset=utf-8').send(content.text);

/** So that reloading shows the page and sends nothing. The address is relative, to hold behind any proxy. */
const showAfresh = (reply: FastifyReply, query: Record<string, string>): FastifyReply =>
  reply.redirect(`?${new URLSearchParams(query)}`, 303);

export async function practiceRoutes(
  app: FastifyInstance,
  context: Context,
  announce: (event: BankEvent) => Promise<void>,
): Promise<void> {
  const { db } = context;
  await app.register(formBody);
  app.addHook('onSend', async (_request, reply) => {
    reply.headers({
      'content-security-policy': PAGE_POLICY,
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      // An app opened as localhost is another origin, and would otherwise take this tab for closed.
      'cross-origin-opener-policy': 'unsafe-none',
    });
  });

  async function visitAt({ query }: FastifyRequest, ...purposes: Visit['purpose'][]): Promise<Visit | undefined> {
    const visit = await findVisit(db, textIn(query, 'token'));
    return visit && purposes.includes(visit.purpose) && Date.now() < visit.expires_at ? visit : undefined;
  }

  app.get(LINK_PATH, PUBLIC, async (request, reply) => {
    const visit = await visitAt(request, 'link', 'repair');
    return visit ? show(reply, linkPage(visit)) : show(reply, EXPIRED_PAGE, 404);
  });

  app.post(LINK_PATH, PUBLIC, async (request, reply) => {
    const visit = await visitAt(request, 'link', 'repair');
    if (!visit) return show(reply, EXPIRED_PAGE, 404);
    const token = textIn(request.query, 'token');
    await changeMember(context, visit.member_id, (change) => endVisit(change, token, request.body));
    const { publicTokens } = await context.provider.readLink(token);
    await announce({ kind: 'visitEnded', linkToken: token, publicTokens });
    return showAfresh(reply, { token });
  });

  async function controlled(request: FastifyRequest): Promise<{ login?: PracticeLogin; itemId: string }> {
    const itemId = (await visitAt(request, 'control'))?.connection_id ?? '';
    return { login: await loginBehind(db, itemId), itemId };
  }

  async function controlPageOf(
    login: PracticeLogin,
    news: Pick<ControlView, 'done' | 'reissued' | 'refused'>,
  ): Promise<Markup> {
    return controlPage({ login, funds: await readFunds(db, login), holds: await readHolds(db, login.id), ...news });
  }

  app.get(CONTROL_PATH, PUBLIC, async (request, reply) => {
    const { login } = await controlled(request);
    if (!login) return show(reply, EXPIRED_PAGE, 404);
    const done = await findEntry(db, login.id, singleLine(textIn(request.query, 'done')));
    const reissued = login.bank.accounts.find(({ key }) => key === textIn(request.query, 'account'));
    return show(reply, await controlPageOf(login, { done, reissued }));
  });

  app.post(CONTROL_PATH, PUBLIC, async (request, reply) => {
    const { login, itemId } = await controlled(request);
    if (!login) return show(reply, EXPIRED_PAGE, 404);
    const typed = typedIn(request.body);
    const acted = await changeMember(context, login.member_id, (change) => act(change, login, typed));
    if ('problems' in acted) return show(reply, await controlPageOf(login, { refused: { typed, ...acted } }), 400);
    await announce({ kind: 'changed', itemId });
    const { entryId: done, accountKey: account } = acted;
    return showAfresh(reply, {
      token: textIn(request.query, 'token'),
      ...(done && { done }),
      ...(account && { account }),
    });
  });
}

function typedIn(body: unknown): Typed {
  const names = ['action', 'once', 'account', 'name', 'amount', 'hold'] as const;
  return Object.fromEntries(names.map((name) => [name, textIn(body, name)])) as Typed;
}

async function endVisit(change: MemberChange, token: string, form: unknown): Promise<void> {
  // Read again under the member's lock, so that a second press finds it ended.
  const visit = await findVisit(change.tx, token);
  if (visit?.state !== 'open') return;
  const outcome = await outcomeOf(change, visit, form);
  await change.tx.updateTable('practice_visits').set(outcome).where('token_hash', '=', visit.token_hash).execute();
}

async function outcomeOf(change: MemberChange, visit: Visit, form: unknown): Promise<Partial<Visit>> {
  if (textIn(form, 'action') === 'cancel') return { state: 'cancelled' };
  if (visit.purpose === 'repair') {
    const login = await loginBehind(change.tx, visit.connection_id);
    if (login) await setExpired(change.tx, login.id, false);
    return { state: login ? 'finished' : 'cancelled' };
  }
  const bank = practiceBank(visit.bank_id ?? textIn(form, 'bank'));
  if (!bank) return { state: 'open' };
  if (bank.unavailable) return { state: 'unavailable', bank_id: bank.id };
  return { state: 'finished', bank_id: bank.id, connection_id: await connect(change, bank) };
}
