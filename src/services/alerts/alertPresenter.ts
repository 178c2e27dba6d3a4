import type { PushMessage } from '../../../core/alerts/api';
import { isQuietAt } from '../../../core/alerts/movements';
import type { Reminder } from '../../../core/reminders/api';
import { type AlertSetting, alertsFor, messageIdOf, ringWords } from '../../utils/alertWords';
import { deviceTime } from '../../utils/deviceClock';
import { changesSince } from '../changes/changeQueue';
import { cachedEntries } from '../deviceStorage';
import { type MemberScope, tryToRefresh } from '../memberScope';
import type { LiveSnapshot } from '../snapshotStore';
import { type AlertRecord, noteRung, noteShown, withRecord } from './alertRecord';
import { inFront, untilInFront } from './inFront';
import { inTurn } from './inTurn';
import { notifier } from './notifier';
import type { AlertTap } from './notifier.types';
import { isAllowed } from './permission';
import { calledOffIds, dueAtOnce, planRings, unsentDates } from './ringPlan';
import { followPlan, noteRingsSince, rangAlready } from './ringSchedule';
import { createToastStack } from './toastStack';

const presenters = new WeakMap<MemberScope, AlertPresenter>();

export function presenterOf(scope: MemberScope): AlertPresenter {
  const presenter = presenters.get(scope) ?? new AlertPresenter(scope);
  presenters.set(scope, presenter);
  return presenter;
}

/** Decides, for one sign-in, whether and where each message is shown. Everything that it shows, it shows once. */
export class AlertPresenter {
  readonly toasts = createToastStack(() => this.setting);
  private badge: number | null = null;
  /** On a full disk neither the record nor the cursor is saved, and the same messages come again. */
  private lastBatch: string[] = [];

  constructor(readonly scope: MemberScope) {}

  /** It resolves once the member can see the messages, so a cursor never passes one that nobody was shown. */
  async receive(messages: PushMessage[], missed = false): Promise<void> {
    // A test is there to prove the system's notifications.
    const overApp = notifier.showsInFront && (missed || messages.some(({ kind }) => kind === 'test'));
    // A notification follows the latest quiet hours, and a reminder gives what is owed by now.
    if (!inFront.get() || messages.some(({ kind }) => kind === 'reminder')) await tryToRefresh(this.scope);
    if (!inFront.get() && notifier.giveWayMs) await new Promise((resolve) => setTimeout(resolve, notifier.giveWayMs));
    if ((overApp || !inFront.get()) && (await this.notify(messages).catch(() => false))) return;
    await untilInFront(this.scope.signal);
    await this.showOnce(messages, async (fresh) => this.toasts.add(fresh));
  }

  /** Shows them as system notifications. False if those are not allowed. */
  async notify(messages: PushMessage[]): Promise<boolean> {
    if (!(await isAllowed())) return false;
    await this.showOnce(messages, async (fresh) => {
      const quiet = isQuietAt(deviceTime(new Date()), this.snapshot?.settings.quietHours ?? null);
      for (const alert of alertsFor(fresh, this.setting)) {
        await notifier.show({ ...alert, quiet, memberId: this.scope.member.id });
      }
    });
    return true;
  }

  /** Brings the 9:00 schedule and the badge in line with the snapshot. */
  followSnapshot(): Promise<void> {
    return this.change(async (record) => {
      const allowed = await isAllowed();
      const { scheduler } = notifier;
      if (scheduler) await noteRingsSince(scheduler, record, allowed);
      const { snapshot } = this;
      if (!snapshot) return;

      const unsent = unsentDates(this.scope.queue.state.get().waiting.map(({ change }) => change));
      // A date that passed while it waited was sent as today.
      for (const ring of record.rung) if (!unsent.has(ring.transactionId)) ring.through ??= snapshot.today;
      if (inFront.get()) this.ringAtOnce(record, dueAtOnce(snapshot.reminders, record, unsent, Date.now()));
      if (scheduler) {
        const plan = allowed ? planRings(snapshot, record, unsent, Date.now()) : [];
        await followPlan(scheduler, record, plan, this.scope.member.id);
      }
      const { toReviewCount } = snapshot.inbox;
      if (toReviewCount !== this.badge) await notifier.setBadge(toReviewCount);
      // iOS ignores a badge until notifications are allowed.
      this.badge = allowed ? toReviewCount : null;
    });
  }

  /** Calls `open` unless the tap is on another member's notification or has been acted on. */
  takeTap({ key, memberId }: AlertTap, open: () => void): Promise<void> {
    return this.change(async (record) => {
      if (memberId !== this.scope.member.id || key === record.lastTap) return;
      record.lastTap = key;
      open();
    });
  }

  private get snapshot(): LiveSnapshot | null {
    return this.scope.snapshots.view.get().snapshot;
  }

  private get setting(): AlertSetting {
    const { settings, reminders = [] } = this.snapshot ?? {};
    return { hideAlertDetails: settings?.hideAlertDetails ?? false, reminders };
  }

  private ringAtOnce(record: AlertRecord, reminders: Reminder[]): void {
    for (const reminder of reminders) {
      const ring = { ...reminder, id: messageIdOf(reminder), unsent: true };
      const words = { body: ringWords([reminder], this.setting), detail: null };
      const about = { transactionId: ring.transactionId, billId: null };
      this.toasts.add([{ id: ring.id, kind: 'reminder', ...words, ...about, createdAt: new Date().toISOString() }]);
      noteRung(record, ring);
    }
  }

  private showOnce(messages: PushMessage[], show: (fresh: PushMessage[]) => Promise<void>): Promise<void> {
    return this.change(async (record) => {
      const needless = await this.needlessReminders(record, messages);
      const shown = new Set([...record.shownIds, ...this.lastBatch]);
      const unseen = messages.filter(({ id }) => !shown.has(id));
      await show(unseen.filter((message) => !needless.has(message)));
      this.lastBatch = messages.map(({ id }) => id);
      noteShown(
        record,
        unseen.map(({ id }) => id),
      );
    });
  }

  /** Those that the device has rung itself, or that the member has closed or moved ahead of the server. */
  private async needlessReminders(record: AlertRecord, messages: PushMessage[]): Promise<Set<PushMessage>> {
    const reminders = messages.filter(({ kind }) => kind === 'reminder');
    const calledOff = calledOffIds(changesSince(this.scope.queue.state.get(), 0), this.snapshot?.reminders ?? []);
    const needless = new Set(reminders.filter(({ id }) => calledOff.has(id)));
    const { scheduler } = notifier;
    if (scheduler && reminders.length) await noteRingsSince(scheduler, record, await isAllowed());
    for (const message of reminders) if (await rangAlready(scheduler, record, message)) needless.add(message);
    return needless;
  }

  private change(work: (record: AlertRecord) => Promise<void>): Promise<void> {
    const { member, signal } = this.scope;
    return inTurn(async () => {
      if (!signal.aborted) await withRecord(cachedEntries(member.id), work);
    });
  }
}
