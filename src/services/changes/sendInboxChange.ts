import type { Change } from '../../types/changes';
import type { ReminderEdit } from '../../types/reminderChanges';
import { deleteReviewBatch, patchNote, postReview, putReviewBatch } from '../api/transactions';
import type { Http } from '../http';

export async function sendInboxChange(http: Http, change: Exclude<Change, ReminderEdit>): Promise<void> {
  switch (change.kind) {
    case 'review':
      return postReview(
        http,
        change.transactions.map(({ id }) => id),
        change.state,
      );
    case 'reviewAll':
      return putReviewBatch(http, change.batch.id, change.batch.throughArrival);
    case 'undoReviewAll':
      return deleteReviewBatch(http, change.batch.id);
    case 'note':
      return patchNote(http, change.transactionId, change);
  }
}
