import type { FiledReport, ReportAction, ReportQueue } from '@/domain/moderation';
import { supabase } from '@/lib/supabase';
import { dataOf, linkedRow } from './dataOf';
import type { PageRequest } from './paging';

export async function fetchReports(
  queue: ReportQueue,
  { offset, size }: PageRequest<FiledReport>,
): Promise<FiledReport[]> {
  const page: unknown = await dataOf(
    supabase().rpc('staff_reports', { queue, skip: offset, take: size }),
  );
  return page as FiledReport[];
}

export async function fetchReport(id: string): Promise<FiledReport | null> {
  const report: unknown = await linkedRow(supabase().rpc('staff_report', { report: id }));
  return report as FiledReport | null;
}

export function fetchOpenReportCount(): Promise<number> {
  return dataOf(supabase().rpc('open_report_count'));
}

export async function actOnReport(id: string, action: ReportAction): Promise<void> {
  await dataOf(supabase().rpc('act_on_report', { report: id, action }));
}
