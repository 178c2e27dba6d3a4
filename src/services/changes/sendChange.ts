import type { Change } from '../../types/changes';
import type { Http } from '../http';
import { isReminderEdit } from './reminderEdits';
import { sendInboxChange } from './sendInboxChange';
import { sendReminderEdit } from './sendReminderEdit';

/** Resolves to the server's id for a reminder that was set, which differs if another device set one first. */
export function sendChange(http: Http, change: Change): Promise<string | void> {
  return isReminderEdit(change) ? sendReminderEdit(http, change) : sendInboxChange(http, change);
}
