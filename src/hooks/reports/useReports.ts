import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { FiledReport, ReportAction, ReportQueue } from '@/domain/moderation';
import { refreshEverything } from '@/lib/queryClient';
import { actOnReport, fetchOpenReportCount, fetchReport, fetchReports } from '@/services/reports';
import { requireOnline } from '@/store/connection';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export function useReports(queue: ReportQueue): PagedQuery<FiledReport> {
  return usePagedQuery(['reports', 'queue', queue], (page) => fetchReports(queue, page));
}

export function useReport(id: string): UseQueryResult<FiledReport | null> {
  return useQuery({ queryKey: ['reports', 'one', id], queryFn: () => fetchReport(id) });
}

export function useOpenReportCount(): number {
  return useQuery({ queryKey: ['reports', 'count'], queryFn: fetchOpenReportCount }).data ?? 0;
}

export function useReportAction(id: string): UseMutationResult<void, Error, ReportAction> {
  return useMutation({
    mutationFn: (action: ReportAction) => {
      requireOnline();
      return actOnReport(id, action);
    },
    // An action also changes reviews, ratings, dresses and threads.
    onSuccess: () => refreshEverything(),
  });
}
