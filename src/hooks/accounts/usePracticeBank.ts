import { useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { postPracticePage } from '../../services/api/banks';
import { openBrowserTab } from '../../utils/browserTab';
import { useFailureToast } from '../feedback/useFailureToast';
import { useMemberScope } from '../members/useSession';

/** Opens the practice bank's page in a browser tab or, where there is none, on a screen of its own. */
export function useOpenPracticeBank(institutionId: string): () => void {
  const { http } = useMemberScope();
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  return () => {
    const tab = openBrowserTab();
    if (!tab) return navigation.navigate('PracticeBank', { institutionId });
    postPracticePage(http, institutionId).then(tab.show, (error: unknown) => {
      tab.close();
      showFailure(error);
    });
  };
}

export function usePracticePageAddress(institutionId: string): UseQueryResult<string> {
  const { http } = useMemberScope();
  return useQuery({
    queryKey: ['practicePage', institutionId],
    queryFn: () => postPracticePage(http, institutionId),
    // Each answer is a new address, which would reload the page under the member's hands.
    staleTime: 'static',
    gcTime: 0,
  });
}
