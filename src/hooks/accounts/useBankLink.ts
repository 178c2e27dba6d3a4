import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { LinkRequest } from '../../../core/accounts/api';
import { postLink } from '../../services/api/banks';
import { linkOutcome } from '../../services/linkOutcome';
import { openBrowserTab } from '../../utils/browserTab';
import { newId } from '../../utils/newId';
import { failedWith, failureMessage } from '../../utils/requestFailure';
import { useMemberScope } from '../members/useSession';

/** Long enough to read how the visit ended, before its tab closes and the app is in view again. */
const LAST_PAGE_MS = 1500;

export type LinkStep =
  | { name: 'choosing' | 'opening' | 'cancelled' }
  | { name: 'visiting'; url: string; needsBrowser: boolean }
  /** With a `reason`, the cause is not the bank's. */
  | { name: 'unavailable'; reason?: string }
  | { name: 'failed'; message: string }
  | { name: 'linked'; accountIds: string[]; closedIds: string[] };

interface BankLink {
  step: LinkStep;
  /** Call it straight from a tap, which is when a browser lets a tab open. */
  visit(request: LinkRequest): Promise<void>;
  chooseAgain(): void;
}

/** One visit at a time to the provider's hosted page, from opening it to learning how it ended. */
export function useBankLink(): BankLink {
  const { http, refresh } = useMemberScope();
  const [step, setStep] = useState<LinkStep>({ name: 'choosing' });
  const underWay = useRef<AbortController>(null);
  const unanswered = useRef<{ request: string; id: string }>(null);

  const abandon = useCallback(() => {
    if (!underWay.current) return;
    underWay.current.abort();
    underWay.current = null;
    // The bank may have said yes a moment before.
    void refresh();
  }, [refresh]);
  useEffect(() => abandon, [abandon]);

  const visit = useCallback(
    async (request: LinkRequest) => {
      if (underWay.current) return;
      const { signal } = (underWay.current = new AbortController());
      const tab = openBrowserTab();
      setStep({ name: 'opening' });

      async function follow(): Promise<LinkStep | null> {
        // Its reply may have been lost, so the same request goes again under the same id.
        const asked = `${request.institutionId} ${request.bankId}`;
        if (unanswered.current?.request !== asked) unanswered.current = { request: asked, id: newId() };
        const onPhone = Platform.OS !== 'web';
        const { id, url, needsBrowser } = await postLink(http, { ...request, id: unanswered.current.id, onPhone });
        unanswered.current = null;
        if (signal.aborted) return null;
        tab?.show(url);
        setStep({ name: 'visiting', url, needsBrowser });
        const outcome = await linkOutcome(http, id, signal);
        if (!outcome) return null;
        const { status, accountIds, closedIds = [], reason } = outcome;
        if (status === 'cancelled') return { name: 'cancelled' };
        await refresh();
        return status === 'linked' ? { name: 'linked', accountIds, closedIds } : { name: 'unavailable', reason };
      }

      const ending = await follow().catch((error: unknown): LinkStep =>
        failedWith(error, 503)
          ? { name: 'unavailable', reason: error.message }
          : { name: 'failed', message: failureMessage(error) },
      );
      if (tab) setTimeout(tab.close, LAST_PAGE_MS);
      if (!ending || signal.aborted) return;
      underWay.current = null;
      setStep(ending);
    },
    [http, refresh],
  );

  return {
    step,
    visit,
    chooseAgain() {
      abandon();
      setStep({ name: 'choosing' });
    },
  };
}
