import type { MessagePage } from '../../core/alerts/api';
import type { Row } from '../db/tables';

export const POLL_PATH = '/push/messages';
export const CURSOR = String.raw`now|\d{1,15}`;

/** A cursor from ahead of the outbox, as after a restored backup, goes on from its end. */
export const isBehind = (after: string, { last_message }: Pick<Row<'members'>, 'last_message'>): boolean =>
  after !== 'now' && Number(after) < last_message;

export const emptyPage = (position: number): MessagePage => ({ messages: [], cursor: String(position) });
