import type { Context } from '../context';
import { changeIfMember } from '../members/changeMember';
import type { BankEvent } from '../providers/bankProvider';
import { standingAfter } from '../sync/standing';
import { syncNow } from '../sync/syncing';
import { hearVisitEnded } from './links';

type ItemEvent = Exclude<BankEvent, { kind: 'visitEnded' }>;

/** Resolves once the event can no longer be lost. One about a connection that we do not have changes nothing. */
export async function hearBankEvent(context: Context, event: BankEvent): Promise<void> {
  if (event.kind === 'visitEnded') return hearVisitEnded(context, event.linkToken, event.publicTokens);
  if (event.kind !== 'changed') await noteStanding(context, event);
  // Word of trouble can come after the repair, so a sync always has the last say.
  await syncNow(context, { itemId: event.itemId });
}

async function noteStanding(context: Context, event: ItemEvent): Promise<void> {
  const institution = await context.db
    .selectFrom('institutions')
    .selectAll()
    .where('provider', '=', context.provider.name)
    .where('provider_item_id', '=', event.itemId)
    .executeTakeFirst();
  if (!institution) return;
  const standing = event.kind === 'trouble' ? standingAfter(event.trouble, institution, 0) : { expiring: 1 as const };
  await changeIfMember(context, institution.member_id, ({ tx }) =>
    tx
      .updateTable('institutions')
      .set(standing)
      .where('id', '=', institution.id)
      .where('provider_item_id', '=', event.itemId)
      .execute(),
  );
}
