import type { NoteChange, ReviewChange } from './inboxChanges';
import type { ReminderEdit } from './reminderChanges';

export type Change = ReviewChange | NoteChange | ReminderEdit;

/** A change that the server would not take, kept until the member has read why. */
export interface RefusedChange {
  key: string;
  change: Change;
  reason: string;
}

/** A reply, with how many changes the server had accepted when it was asked for. Later ones are laid over it. */
export interface Fetched<Body> {
  body: Body;
  acceptedBefore: number;
}
