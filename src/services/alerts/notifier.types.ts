import type { Alert, AlertPermission, AlertTarget } from '../../types/alerts';

export interface SystemAlert extends Alert {
  memberId: string;
  quiet: boolean;
}

export interface AlertTap {
  /** The same when the system reports one tap twice. */
  key: string;
  memberId: string;
  target: AlertTarget;
}

export interface Scheduler {
  /** Takes the place of one with the same id. */
  schedule(alert: SystemAlert, at: number): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Cancels a pending one. False if it rang first. */
  withdraw(id: string): Promise<boolean>;
  /** Those in the system's list now. */
  shownIds(): Promise<string[]>;
  /** How long the phone has been awake since it started. Null where a ring outlasts the phone being off. */
  awakeMs(): Promise<number | null>;
}

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<AlertPermission>;
  askPermission(): Promise<AlertPermission>;
  /** Calls back when the member may have been to the system's settings. */
  onReturn(listener: () => void): () => void;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
  /** Whether a notification belongs on top of the open app. */
  showsInFront: boolean;
  /** How long an app that is out of sight leaves a message for another copy of itself that is in sight. */
  giveWayMs: number;
  show(alert: SystemAlert): Promise<void>;
  /** Null where nothing can be scheduled. */
  scheduler: Scheduler | null;
  setBadge(count: number): Promise<void>;
  /** Reports the tap that started the app too. */
  onTap(listener: (tap: AlertTap) => void): () => void;
  /** Removes shown and scheduled notifications, and the badge. */
  clear(): Promise<void>;
}
