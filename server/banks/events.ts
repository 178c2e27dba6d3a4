import type { Context } from '../context';
import { changeIfMember } from '../members/changeMember';
import type { BankEvent } from '../providers/bankProvider';
import { healthAfter } from '../sync/connectionHealth';
import { syncNow } from '../sync/syncing';
import { hearVisitEnded } from './links';

type ItemEvent = Exclude<BankEvent, { kind: 'visitEnded' }>;

/** Syncing goes on, and the member is invited to sign in again. */
const INVITATIONS = { expiring: { expiring: 1 }, newAccounts: { offers_accounts: 1 } } as const;

/** Resolves once the event can no longer be lost. One about a connection that we do not have changes nothing. */
export async function hearBankEvent(context: Context, event: BankEvent): Promise<void> {
  if (event.kind === 'visitEnded') return hearVisitEnded(context, event.linkToken, event.publicTokens);
  await noteHealth(context, event);
  // Word of trouble can come after the repair, so a sync always has the last say.
  await syncNow(context, { itemId: event.itemId });
}

async function noteHealth(context: Context, event: ItemEvent): Promise<void> {
  if (event.kind === 'changed') return;
  const institution = await context.db
    .selectFrom('institutions')
    .selectAll()
    .where('provider', '=', context.provider.name)
    .where('provider_item_id', '=', event.itemId)
    .executeTakeFirst();
  if (!institution) return;
  const health = event.kind === 'trouble' ? healthAfter(event.trouble, institution, 0) : INVITATIONS[event.kind];
  await changeIfMember(context, institution.member_id, ({ tx }) =>
    tx
      .updateTable('institutions')
      .set(health)
      .where('id', '=', institution.id)
      .where('provider_item_id', '=', event.itemId)
      .execute(),
  );
}
