import { useMemo, useState } from 'react';
import type { Institution } from '../../../core/accounts/api';
import { smartBalanceOf } from '../../../core/balance/smartBalance';
import { NO_OFFERS } from '../../../core/finding/api';
import {
  asBillName,
  type Choices,
  choicesOf,
  type OfferEdit,
  type OfferEdits,
  totalAfter,
} from '../../../core/finding/choices';
import { postOfferAnswers } from '../../services/api/finding';
import { useLedger } from '../balance/useLedger';
import { useServerAction } from '../data/useServerAction';
import { useSnapshot } from '../data/useSnapshot';

interface OfferReview extends Choices {
  /** A bank is still sending its history, or that is still being looked through. */
  looking: boolean;
  /** The smart balance now and once the ticked bills count. Null while there is no number. */
  preview: { beforeCents: number; afterCents: number } | null;
  /** The member has typed a name or an amount. */
  typed: boolean;
  edit(id: string, edit: OfferEdit): void;
  /** Accepts what is ticked and dismisses the rest. */
  answer(): Promise<void>;
}

export function useOffers(): OfferReview {
  const offers = useSnapshot((snapshot) => snapshot.offers) ?? NO_OFFERS;
  const ledger = useLedger();
  const send = useServerAction(postOfferAnswers);
  const [edits, setEdits] = useState<OfferEdits>({});
  const choices = useMemo(() => choicesOf(offers, edits), [offers, edits]);
  const preview = useMemo(() => {
    const beforeCents = ledger && smartBalanceOf(ledger, ledger.today)?.balance.totalCents;
    const afterCents = ledger && totalAfter(choices, ledger, ledger.today);
    return typeof beforeCents === 'number' && afterCents !== null ? { beforeCents, afterCents } : null;
  }, [choices, ledger]);

  function answer(): Promise<void> {
    const all = choices.pay ? [...choices.bills, choices.pay] : choices.bills;
    const ticked = all.filter((choice) => choice.ticked);
    const changes = ticked.map(({ id, name }) => ({ id, name: asBillName(name), amountCents: edits[id]?.amountCents }));
    return send({
      accept: { ids: ticked.map(({ id }) => id), changes },
      dismissIds: all.filter((choice) => !choice.ticked).map(({ id }) => id),
    });
  }

  return {
    ...choices,
    looking: offers.looking || (ledger?.institutions.some(isSendingHistory) ?? false),
    preview,
    typed: Object.values(edits).some((edit) => edit?.name !== undefined || edit?.amountCents !== undefined),
    edit: (id, edit) => setEdits((all) => ({ ...all, [id]: { ...all[id], ...edit } })),
    answer,
  };
}

const isSendingHistory = ({ historyPending, status }: Institution): boolean => historyPending && status === 'active';
