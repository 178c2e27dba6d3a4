import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import { INBOX_LIMITS } from '../../../core/inbox/limits';
import type { Change } from '../../types/changes';
import type { NoteChange } from '../../types/inboxChanges';
import { useMakeChange, useQueueState } from '../data/useChanges';
import { useMemberScope } from '../members/useSession';

const PAUSE_MS = 800;

export type NoteProgress = 'typing' | 'onDevice' | 'saved' | 'failed';

interface SelfSavingNote {
  text: string;
  progress: NoteProgress;
  type: (text: string) => void;
  save: () => void;
}

const noteOn = (id: string, entries: readonly { change: Change }[]): NoteChange | undefined =>
  entries
    .map(({ change }) => change)
    .find((change): change is NoteChange => change.kind === 'note' && change.transactionId === id);

/** A note that is still waiting gives way to the next, and may or may not have reached the server. */
function takingOver(change: NoteChange, waiting: NoteChange | undefined): NoteChange {
  const [first, ...later] = new Set([...(waiting?.replaces ?? []), ...(change.replaces ?? [])]);
  return first === undefined
    ? change
    : { ...change, replaces: [first, ...later.slice(1 - INBOX_LIMITS.textsReplaced)] };
}

/**
 * Saves after a pause, on unmounting, when the app leaves the front and when the sign-in ends.
 * Key its component by the transaction's id.
 */
export function useSelfSavingNote({ id, merchant, note }: Transaction): SelfSavingNote {
  const { queue, signal } = useMemberScope();
  const { waiting, refused } = useQueueState();
  const makeChange = useMakeChange();
  // Until it is stored. From then on the transaction's own note shows, with anything that another device added.
  const [draft, setDraft] = useState<{ text: string; failed?: boolean } | null>(null);
  // It names its transaction from the moment of typing, so a late save cannot land on another.
  const unsaved = useRef<NoteChange | null>(null);

  const save = useCallback(() => {
    const change = unsaved.current;
    if (!change) return;
    unsaved.current = null;
    void makeChange(takingOver(change, noteOn(change.transactionId, queue.state.get().waiting))).then((stored) => {
      const typedSince = unsaved.current;
      if (!stored) unsaved.current = typedSince ? takingOver(typedSince, change) : change;
      if (!typedSince) setDraft((shown) => (stored || !shown ? null : { ...shown, failed: true }));
    });
  }, [makeChange, queue]);

  const typed = draft?.text;
  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, save]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', save);
    signal.addEventListener('abort', save);
    return () => {
      appState.remove();
      signal.removeEventListener('abort', save);
      save();
    };
  }, [save, signal]);

  const text = typed ?? note ?? '';
  function type(next: string): void {
    const replaces = unsaved.current?.replaces ?? [text];
    unsaved.current = { kind: 'note', transactionId: id, merchant, note: next.trim() ? next : null, replaces };
    setDraft({ text: next });
  }

  const sent: NoteProgress = noteOn(id, waiting) ? 'onDevice' : noteOn(id, refused) ? 'failed' : 'saved';
  return { text, progress: !draft ? sent : draft.failed ? 'failed' : 'typing', type, save };
}
