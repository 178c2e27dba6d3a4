import type { InboxHead, InboxPart } from '../../../core/inbox/api';

type StoredHead = Omit<InboxHead, 'worthALook' | 'worthALookCount'> & Partial<InboxHead>;

/** The first release knew no flags and no transfers. */
export function upgradeInboxPart({ inbox }: { inbox: StoredHead }): InboxPart {
  const { worthALook = [], worthALookCount = 0 } = inbox;
  const items = inbox.items.map((item) => ({ ...item, flag: item.flag ?? null, transferId: item.transferId ?? null }));
  return { inbox: { ...inbox, items, worthALook, worthALookCount } };
}
