import type { Acceptance } from '../../../core/finding/schemas';
import type { Http } from '../http';

export interface OfferAnswers {
  accept: Acceptance;
  dismissIds: string[];
}

/** Both halves are safe to repeat, so a failure between them loses nothing. */
export async function postOfferAnswers(http: Http, { accept, dismissIds }: OfferAnswers): Promise<void> {
  if (dismissIds.length > 0) await http.post('/bills/suggestions/dismiss', { ids: dismissIds });
  if (accept.ids.length > 0) await http.post('/bills/suggestions/accept', accept);
}
