import { useQuery } from '@tanstack/react-query';
import type { WeekSummary } from '../../../core/inbox/api';
import { weekQuery } from '../../services/transactionQueries';
import { useToday } from '../data/useSnapshot';
import { useMemberScope } from '../members/useSession';

/** Undefined until the server has given it. */
export const useWeek = (): WeekSummary | undefined => useQuery(weekQuery(useMemberScope(), useToday())).data;
