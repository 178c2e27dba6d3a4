import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { BankChoice } from '../../../core/accounts/api';
import { getAbout } from '../../services/api/about';
import { getBanks } from '../../services/api/banks';
import { useDebouncedText } from '../forms/useDebouncedText';
import { useMemberScope } from '../members/useSession';

export function useBankSearch(typed: string): UseQueryResult<{ search: string; banks: BankChoice[] }> {
  const { http } = useMemberScope();
  const search = useDebouncedText(typed.trim());
  return useQuery({
    queryKey: ['banks', search],
    queryFn: async () => ({ search, banks: await getBanks(http, search) }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

/** Whether the practice bank serves in place of a real provider, once the server has said. */
export const useIsPractice = (): boolean | undefined =>
  useQuery({ queryKey: ['about'], queryFn: getAbout, staleTime: Infinity }).data?.practice;
