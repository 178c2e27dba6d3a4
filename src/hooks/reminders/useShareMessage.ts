import { shareMessage } from '../../services/shareMessage';
import { useShowToast } from '../feedback/useShowToast';

/** Resolves to false where the message could be neither shared nor copied. */
export function useShareMessage(): (message: string) => Promise<boolean> {
  const showToast = useShowToast();
  return async (message) => {
    const outcome = await shareMessage(message).catch(() => null);
    if (outcome === 'copied') showToast({ message: 'Message copied. Paste it into a text or email.' });
    return outcome !== null;
  };
}
