import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PushMessage } from '../../../core/alerts/api';
import { getRecentMessages } from '../../services/api/push';
import { useMemberScope } from '../members/useSession';

/** Newest first. */
export function useRecentAlerts(): UseQueryResult<PushMessage[]> {
  const { http } = useMemberScope();
  return useQuery({ queryKey: ['recentAlerts'], queryFn: () => getRecentMessages(http), gcTime: Infinity });
}
