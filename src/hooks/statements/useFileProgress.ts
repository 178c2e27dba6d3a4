import { useCallback, useState } from 'react';
import { getImportProgress } from '../../services/api/statements';
import { useMemberScope } from '../members/useSession';

const ASK_EVERY_MS = 500;
const SHARE_OF_SENDING = 0.2;

interface FileProgress {
  share: number;
  /** Follows a request from its first byte until the server has done with it. */
  follow<Reply>(send: (onSent: (share: number) => void) => Promise<Reply>): Promise<Reply>;
}

export function useFileProgress(): FileProgress {
  const { http } = useMemberScope();
  const [share, setShare] = useState(0);

  const follow = useCallback<FileProgress['follow']>(
    async (send) => {
      let underWay = true;
      const reach = (reached: number): void => {
        if (underWay) setShare((shown) => Math.max(shown, reached));
      };
      async function ask(): Promise<void> {
        const progress = await getImportProgress(http).catch(() => null);
        if (progress?.share) reach(SHARE_OF_SENDING + (1 - SHARE_OF_SENDING) * progress.share);
        if (underWay) timer = setTimeout(ask, ASK_EVERY_MS);
      }
      let timer = setTimeout(ask, ASK_EVERY_MS);
      setShare(0);
      try {
        return await send((sent) => reach(SHARE_OF_SENDING * sent));
      } finally {
        underWay = false;
        clearTimeout(timer);
      }
    },
    [http],
  );
  return { share, follow };
}
