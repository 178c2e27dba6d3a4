import type { LinkRequest, LinkStarted } from '../../core/accounts/api';
import { ACCOUNT_LIMITS } from '../../core/accounts/limits';
import { LIMITS_OF_USE } from '../../core/limits';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Db, Row } from '../db/tables';
import { conflict, limitReached, notFound } from '../http/refusals';
import { changeMember } from '../members/changeMember';
import { isRetired, readInstitutionRows } from '../members/holdings';
import { assertRoom } from '../members/limits';
import { type BankProvider, troubleOf } from '../providers/bankProvider';
import { digest } from '../secrets/digest';
import { countBanks, TOO_MANY_BANKS } from './attach';
import { CHECK_EVERY_MS } from './links';
import { inTimeToReply } from './waiting';

type Opened = Awaited<ReturnType<BankProvider['startLink']>> & { repairedId: string | null };

/** Asking again with the same `id` gives the same page. */
export async function startLink(context: Context, memberId: string, request: LinkRequest): Promise<LinkStarted> {
  const { db, provider, sealer } = context;
  const links = (from: Db) => from.selectFrom('links').where('member_id', '=', memberId);
  async function earlierReply(from: Db): Promise<LinkStarted | undefined> {
    if (!request.id) return undefined;
    const link = await links(from).select('sealed_page').where('request_id', '=', request.id).executeTakeFirst();
    return link?.sealed_page ? (JSON.parse(sealer.unseal(link.sealed_page)) as LinkStarted) : undefined;
  }
  const earlier = await earlierReply(db);
  if (earlier) return earlier;

  const tooOften = 'That’s a lot of tries at linking. Please try again tomorrow, or ask us for help.';
  await assertRoom(links(db), ACCOUNT_LIMITS.recentLinks, tooOften);
  const repairing = await loginToRepair(context, memberId, request);
  const {
    linkToken,
    url,
    needsBrowser = false,
    repairedId,
  } = await inTimeToReply(openPage(context, memberId, request, repairing));

  const started: LinkStarted = { id: newId(), url, needsBrowser };
  return changeMember(context, memberId, async ({ tx }) => {
    const overtaken = await earlierReply(tx);
    if (overtaken) return overtaken;
    const link: Row<'links'> = {
      id: started.id,
      member_id: memberId,
      provider: provider.name,
      token_hash: digest(linkToken),
      sealed_token: sealer.seal(linkToken),
      request_id: request.id ?? null,
      sealed_page: sealer.seal(JSON.stringify(started)),
      institution_id: repairedId,
      state: 'open',
      asked_at: 0,
      due_at: Date.now() + CHECK_EVERY_MS,
      created_at: Date.now(),
    };
    await tx.insertInto('links').values(link).execute();
    return started;
  });
}

/** Also refuses a link that could not be used. */
async function loginToRepair(
  context: Context,
  memberId: string,
  { institutionId }: LinkRequest,
): Promise<Row<'institutions'> | undefined> {
  const logins = await readInstitutionRows(context.db, { memberId });
  if (institutionId) {
    const login = logins.find(({ id, provider }) => id === institutionId && provider !== 'member');
    if (!login) throw notFound('bank');
    if (!isRetired(login, logins, context)) return login;
    throw conflict('This bank is no longer connected. You can remove it and link another.');
  }
  if (countBanks(logins) >= LIMITS_OF_USE.institutionsPerMember) throw limitReached(TOO_MANY_BANKS);
  if (context.provider.name === 'practice' && countBanks(logins) < logins.length) {
    throw conflict('You have an account of your own now, and practice money never mixes with real money.');
  }
  return undefined;
}

async function openPage(
  { provider, sealer }: Context,
  memberId: string,
  { bankId, onPhone }: LinkRequest,
  repairing: Row<'institutions'> | undefined,
): Promise<Opened> {
  const opening = { memberId, onPhone, bankId: repairing?.provider_bank_id ?? bankId };
  if (repairing) {
    try {
      const page = await provider.startLink({ ...opening, accessToken: sealer.unseal(repairing.sealed_token) });
      return { ...page, repairedId: repairing.id };
    } catch (error) {
      // A connection that the provider has lost cannot be repaired, and a new one will take its place.
      if (troubleOf(error) !== 'gone') throw error;
    }
  }
  return { ...(await provider.startLink(opening)), repairedId: null };
}
