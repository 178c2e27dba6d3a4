import { whyNotCountable } from '../../core/accounts/counting';
import type { Inclusion } from '../../core/balance/api';
import { PAYDAY_NEEDED } from '../../core/balance/schemas';
import type { Settings, SettingsChange } from '../../core/members/api';
import { savePayday } from '../balance/payday';
import { toFlag } from '../db/columns';
import { isAnyOf } from '../db/portable';
import { invalid, notFound } from '../http/refusals';
import type { MemberChange } from '../members/changeMember';
import type { Holdings } from '../members/holdings';
import { settingsColumns, settingsOf } from '../members/memberRows';
import { moveRingsToZone } from '../reminders/ringing';

export async function saveSettings(change: MemberChange, changes: Partial<Settings>): Promise<Settings> {
  const { tx, member } = change;
  const settings = { ...settingsOf(member), ...changes };
  if (settings.billWindow === 'untilPayday' && !settings.payday) throw invalid({ payday: PAYDAY_NEEDED });
  await tx.updateTable('members').set(settingsColumns(settings)).where('id', '=', member.id).execute();
  if (changes.payday !== undefined) await savePayday(change, changes.payday);
  if (settings.timeZone !== member.time_zone) await moveRingsToZone(tx, member.id, settings.timeZone);
  return settings;
}

export async function saveInclusions(
  change: MemberChange,
  holdings: Holdings,
  { accounts = [], bills = [] }: Pick<SettingsChange, 'accounts' | 'bills'>,
): Promise<void> {
  for (const { id, includedInSmartBalance } of accounts) {
    const account = holdings.accounts.find((each) => each.id === id);
    if (!account) throw notFound('account');
    const institution = holdings.institutions.find((each) => each.id === account.institutionId);
    const reason = includedInSmartBalance && !account.includedInSmartBalance && whyNotCountable(account, institution);
    if (reason) throw invalid({ accounts: `${account.name} can’t be counted. ${reason}.` });
  }
  await setIncluded(change, 'accounts', accounts);
  await setIncluded(change, 'bills', bills);
}

async function setIncluded({ tx, member }: MemberChange, table: 'accounts' | 'bills', inclusions: Inclusion[]) {
  for (const included of [true, false]) {
    const ids = new Set(inclusions.filter((each) => each.includedInSmartBalance === included).map(({ id }) => id));
    if (!ids.size) continue;
    const { numUpdatedRows } = await tx
      .updateTable(table)
      .set({ included: toFlag(included) })
      .where('member_id', '=', member.id)
      .where(isAnyOf(tx, 'id', [...ids]))
      .executeTakeFirst();
    if (numUpdatedRows < ids.size) throw notFound(table === 'bills' ? 'bill' : 'account');
  }
}
