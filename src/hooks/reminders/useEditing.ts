import type { ReminderEdit } from '../../types/reminderChanges';
import { useMakeChange } from '../data/useChanges';
import { useShowToast } from '../feedback/useShowToast';

type MakeEdits = (edits: ReminderEdit[], message: string, undo?: ReminderEdit[]) => Promise<boolean>;

/** Makes the edits of one tap, offline too, and says so. Resolves to whether they were stored. */
export function useEditing(): MakeEdits {
  const makeChange = useMakeChange();
  const showToast = useShowToast();

  async function makeEach(edits: ReminderEdit[]): Promise<boolean> {
    for (const edit of edits) if (!(await makeChange(edit))) return false;
    return true;
  }

  return async (edits, message, undo) => {
    const stored = await makeEach(edits);
    if (stored) showToast({ message, action: undo && { label: 'Undo', onPress: () => makeEach(undo) } });
    return stored;
  };
}
