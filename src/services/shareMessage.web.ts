import type { ShareOutcome } from './shareMessage.types';

/** Rejects where the browser withholds its clipboard, as it does over plain HTTP. */
export async function shareMessage(message: string): Promise<ShareOutcome> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
