import type { Instant } from '../api';

/** Times are `HH:MM`. The span may cross midnight. */
export interface QuietHours {
  start: string;
  end: string;
}

export interface AlertSettings {
  notifyOut: boolean;
  notifyIn: boolean;
  notifyMinAmountCents: number;
  /** A heads-up before a bill that its checking account will not cover. */
  notifyShortfall: boolean;
  /** A heads-up when the smart balance falls below this. Null is off. */
  lowBalanceCents: number | null;
  hideAlertDetails: boolean;
  quietHours: QuietHours | null;
}

export interface PushMessage {
  id: string;
  kind: 'moneyOut' | 'moneyIn' | 'reminder' | 'headsUp' | 'test';
  body: string;
  /** A second line, which says what the first means. */
  detail: string | null;
  transactionId: string | null;
  /** The bill that a heads-up is about. */
  billId: string | null;
  createdAt: Instant;
}

export interface MessagePage {
  messages: PushMessage[];
  cursor: string;
  /** Differs whenever anything of the member's has changed. */
  revision: number;
}
