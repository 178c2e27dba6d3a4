import { useCallback } from 'react';
import type { Http } from '../../services/http';
import { useMemberScope } from '../members/useSession';

/** A write that needs the server. It resolves once the screens have been refreshed, so none shows the old number. */
export function useServerAction<Input extends unknown[], Reply>(
  request: (http: Http, ...input: Input) => Promise<Reply>,
): (...input: Input) => Promise<Reply> {
  const { http, refresh } = useMemberScope();
  return useCallback(
    async (...input) => {
      const reply = await request(http, ...input);
      await refresh();
      return reply;
    },
    [http, refresh, request],
  );
}
