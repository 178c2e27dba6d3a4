import { useRef, useState } from 'react';
import type { Account } from '../../../core/accounts/api';
import type { AlertSettings } from '../../../core/alerts/api';
import { patchAccount } from '../../services/api/accounts';
import { postTestMessage } from '../../services/api/push';
import { putSettings } from '../../services/api/settings';
import { newId } from '../../utils/newId';
import { failureMessage, RequestFailure } from '../../utils/requestFailure';
import { useSnapshotView } from '../data/useSnapshot';
import { useShowToast } from '../feedback/useShowToast';
import { useMemberScope } from '../members/useSession';

interface Edit {
  settings?: Partial<AlertSettings>;
  muted?: Record<string, boolean>;
  savedAt?: number;
}

interface AlertPreferenceControl {
  settings: AlertSettings;
  /** Those that can send an alert. */
  accounts: Account[];
  change(settings: Partial<AlertSettings>): void;
  mute(accountId: string, alertsMuted: boolean): void;
  sendTest(): Promise<void>;
}

/** Each change shows at once, is saved in its turn, and goes back if the save fails. Null until there is a snapshot. */
export function useAlertPreferences(): AlertPreferenceControl | null {
  const { http, refresh } = useMemberScope();
  const { snapshot, fetchedAt } = useSnapshotView();
  const showToast = useShowToast();
  const [edits, setEdits] = useState<Edit[]>([]);
  const lastRequest = useRef<Promise<void>>(Promise.resolve());
  const testId = useRef<string>(null);
  if (!snapshot || !fetchedAt) return null;

  function send(request: () => Promise<void>, whenFailed: string, undo?: () => void): Promise<void> {
    lastRequest.current = lastRequest.current.then(request).catch((error: unknown) => {
      undo?.();
      // With no reply, it may have worked.
      const unanswered = error instanceof RequestFailure && error.status === null;
      const message = unanswered ? error.message : `${whenFailed} ${failureMessage(error)}`;
      showToast({ icon: 'information-circle-outline', message });
    });
    return lastRequest.current;
  }

  function save(edit: Edit, request: () => Promise<void>): void {
    setEdits((all) => [...all, edit]);
    const saveAndRefresh = async (): Promise<void> => {
      await request();
      const saved = { ...edit, savedAt: Date.now() };
      setEdits((all) => all.map((each) => (each === edit ? saved : each)));
      void refresh();
    };
    void send(saveAndRefresh, 'That change wasn’t saved.', () =>
      setEdits((all) => all.filter((each) => each !== edit)),
    );
  }

  async function postTest(): Promise<void> {
    await postTestMessage(http, (testId.current ??= newId()));
    testId.current = null;
  }

  const ahead = edits.filter(({ savedAt = Infinity }) => savedAt >= Date.parse(fetchedAt));
  const muted: Record<string, boolean> = Object.assign({}, ...ahead.map((edit) => edit.muted));
  const retired = new Set(snapshot.institutions.flatMap(({ id, retired }) => (retired ? id : [])));
  return {
    settings: Object.assign({}, snapshot.settings, ...ahead.map((edit) => edit.settings)),
    accounts: snapshot.accounts
      .filter(({ closed, foreign, institutionId }) => !closed && !foreign && !retired.has(institutionId))
      .map((account) => ({ ...account, alertsMuted: muted[account.id] ?? account.alertsMuted })),
    change: (settings) => save({ settings }, () => putSettings(http, settings)),
    mute: (id, alertsMuted) => save({ muted: { [id]: alertsMuted } }, () => patchAccount(http, id, { alertsMuted })),
    sendTest: () => send(postTest, 'The test wasn’t sent.'),
  };
}
