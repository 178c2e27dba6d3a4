import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Transaction } from '../../../core/inbox/api';
import type { Change } from '../../types/changes';
import { useMakeChange } from '../data/useChanges';

const PAUSE_MS = 800;

export type NoteProgress = 'untouched' | 'typing' | 'saved' | 'failed';

interface SelfSavingNote {
  text: string;
  progress: NoteProgress;
  type: (text: string) => void;
  save: () => void;
}

/** Saves after a pause, on unmounting and when the app leaves the front. Key its component by the transaction's id. */
export function useSelfSavingNote({ id, merchant, note }: Transaction): SelfSavingNote {
  const makeChange = useMakeChange();
  const [draft, setDraft] = useState<string | null>(null);
  const [progress, setProgress] = useState<NoteProgress>('untouched');
  // It names its transaction from the moment of typing, so a late save cannot land on another.
  const unsaved = useRef<Change | null>(null);

  const save = useCallback(() => {
    const change = unsaved.current;
    if (!change) return;
    unsaved.current = null;
    void makeChange(change).then((stored) => {
      if (unsaved.current) return;
      if (!stored) unsaved.current = change;
      setProgress(stored ? 'saved' : 'failed');
    });
  }, [makeChange]);

  useEffect(() => {
    const timer = setTimeout(save, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft, save]);

  useEffect(() => {
    const appState = AppState.addEventListener('change', save);
    return () => {
      appState.remove();
      save();
    };
  }, [save]);

  function type(text: string): void {
    unsaved.current = { kind: 'note', transactionId: id, merchant, note: text.trim() ? text : null };
    setDraft(text);
    setProgress('typing');
  }

  return { text: draft ?? note ?? '', progress, type, save };
}
