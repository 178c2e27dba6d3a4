import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { cachedEntries } from '../../services/deviceStorage';
import { useMemberScope } from '../members/useSession';

/** Keeps an unsent reply on this device until the sign-in ends, so that leaving the thread loses nothing. */
export function useKeptDraft({ getValues, setValue, watch }: UseFormReturn<{ text: string }>, threadId: string): void {
  const { member } = useMemberScope();
  useEffect(() => {
    const storage = cachedEntries(member.id);
    const name = `draft/${threadId}`;
    void storage.read<string>(name).then((text) => text && !getValues('text') && setValue('text', text));
    // On a full device the text still stands in its field.
    return watch(({ text }) => void (text ? storage.write(name, text) : storage.remove(name)).catch(() => undefined))
      .unsubscribe;
  }, [member.id, threadId, getValues, setValue, watch]);
}
