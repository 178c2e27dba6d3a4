import type { Account } from '../accounts/api';
import { formatCents } from '../money';
import { singleLine } from '../text';
import type { AlertSettings, PushMessage, QuietHours } from './api';

export type Privacy = Pick<AlertSettings, 'hideAlertDetails'>;

/** What each kind of message says while details are hidden. */
export const DISCREET_WORDS: Record<PushMessage['kind'], string> = {
  moneyOut: 'Money left one of your accounts.',
  moneyIn: 'Money arrived in one of your accounts.',
  reminder: 'A gentle reminder is waiting for you.',
  headsUp: 'There’s a heads-up for you in the app.',
  test: 'Money left one of your accounts.',
};

export function deservesAlert(
  amountCents: number,
  account: Pick<Account, 'alertsMuted'>,
  settings: AlertSettings,
): boolean {
  if (amountCents === 0 || account.alertsMuted || Math.abs(amountCents) < settings.notifyMinAmountCents) return false;
  return amountCents < 0 ? settings.notifyOut : settings.notifyIn;
}

export function movementAlert(
  { amountCents, merchant }: { amountCents: number; merchant: string },
  accountName: string,
  { hideAlertDetails }: Privacy,
): Pick<PushMessage, 'kind' | 'body'> {
  const [kind, verb] = amountCents < 0 ? (['moneyOut', 'left'] as const) : (['moneyIn', 'arrived in'] as const);
  const body = hideAlertDetails
    ? DISCREET_WORDS[kind]
    : singleLine(`${formatCents(Math.abs(amountCents))} ${verb} ${accountName} · ${merchant}`);
  return { kind, body };
}

/** The sample in the alert settings, and the text of a test alert. */
export const sampleAlert = (privacy: Privacy): Pick<PushMessage, 'body' | 'detail'> => ({
  body: movementAlert({ amountCents: -4210, merchant: 'Corner Grocer' }, 'Everyday Checking', privacy).body,
  detail: privacy.hideAlertDetails ? null : 'Your smart balance is now $412.30.',
});

/** `time` is `HH:MM` on the member's clock. */
export function isQuietAt(time: string, hours: QuietHours | null): boolean {
  if (!hours) return false;
  const { start, end } = hours;
  return start <= end ? time >= start && time < end : time >= start || time < end;
}
