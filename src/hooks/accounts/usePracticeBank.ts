import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { postPracticePage } from '../../services/api/banks';
import { SNAPSHOT_KEY } from '../../services/snapshotStore';
import { openBrowserTab } from '../../utils/browserTab';
import { useFailureToast } from '../feedback/useFailureToast';
import { useMemberScope } from '../members/useSession';

/** An expired login or a posted tip sends no alert, so the app has to look for itself. */
const LOOK_EVERY_MS = 2000;

/** Opens the practice bank's page in a browser tab or, where there is none, on a screen of its own. */
export function useOpenPracticeBank(institutionId: string): () => void {
  const { http, queries, signal } = useMemberScope();
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  return () => {
    const tab = openBrowserTab();
    if (!tab) return navigation.navigate('PracticeBank', { institutionId });
    postPracticePage(http, institutionId).then(tab.show, (error: unknown) => {
      tab.close();
      showFailure(error);
    });
    const looking = setInterval(() => {
      if (tab.isClosed() || signal.aborted) clearInterval(looking);
      void queries.invalidateQueries({ queryKey: SNAPSHOT_KEY }, { cancelRefetch: false });
    }, LOOK_EVERY_MS);
  };
}

export function usePracticePageAddress(institutionId: string): UseQueryResult<string> {
  const { http, refresh } = useMemberScope();
  // The page may have changed something that sends no alert.
  useEffect(() => () => void refresh(), [refresh]);
  return useQuery({
    queryKey: ['practicePage', institutionId],
    queryFn: () => postPracticePage(http, institutionId),
    // Each answer is a new address, which would reload the page under the member's hands.
    staleTime: 'static',
    gcTime: 0,
  });
}
