import type { PushMessage } from '../../core/alerts/api';
import { DISCREET_WORDS } from '../../core/alerts/movements';
import { countOf } from '../../core/text';
import type { Alert } from '../types/alerts';

const MOST_AT_ONCE = 3;

/** The server words a message when it sends it, which may have been before the member chose to hide details. */
export function alertOf({ id, kind, body, transactionId }: PushMessage, hideDetails = false): Alert {
  const words = hideDetails ? DISCREET_WORDS[kind] : body;
  return { id, body: kind === 'test' ? `Test: ${words}` : words, target: transactionId ? { transactionId } : null };
}

/** One alert for each message or, for more than three, one summary with no amount or name in it. */
export function alertsFor(messages: readonly PushMessage[], hideDetails: boolean): Alert[] {
  if (messages.length <= MOST_AT_ONCE) return messages.map((message) => alertOf(message, hideDetails));

  const count = (...kinds: PushMessage['kind'][]): number => messages.filter(({ kind }) => kinds.includes(kind)).length;
  const counts = {
    'new transaction': count('moneyOut', 'moneyIn'),
    reminder: count('reminder'),
    'test alert': count('test'),
  };
  const parts = Object.entries(counts).flatMap(([name, total]) => (total ? countOf(total, name) : []));
  const list = counts['new transaction'] ? 'toReview' : counts.reminder ? 'reminders' : null;
  return [
    {
      id: `summary_${messages.at(-1)?.id}`,
      body: `${parts.join(' and ')}, whenever you’re ready.`,
      target: list && { list },
    },
  ];
}
