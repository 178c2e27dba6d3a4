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
  hideAlertDetails: boolean;
  quietHours: QuietHours | null;
}

export interface PushMessage {
  id: string;
  kind: 'moneyOut' | 'moneyIn' | 'reminder' | 'test';
  body: string;
  transactionId: string | null;
  createdAt: Instant;
}

export interface MessagePage {
  messages: PushMessage[];
  cursor: string;
}
