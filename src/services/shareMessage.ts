import { Share } from 'react-native';
import type { ShareOutcome } from './shareMessage.types';

export async function shareMessage(message: string): Promise<ShareOutcome> {
  await Share.share({ message });
  return 'shared';
}
