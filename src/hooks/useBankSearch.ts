import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { BankChoice } from '../../core/api';
import { getAbout } from '../services/api/about';
import { getBanks } from '../services/api/banks';
import { useMemberScope } from './useSession';

const TYPING_PAUSE_MS = 250;

export function useBankSearch(typed: string): UseQueryResult<{ search: string; banks: BankChoice[] }> {
  const { http } = useMemberScope();
  const [search, setSearch] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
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
