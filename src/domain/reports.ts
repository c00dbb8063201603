import { z } from 'zod';
import { optionalText } from './fields';

export const REPORT_REASONS = ['scam', 'abuse', 'spam', 'other'] as const;

export const reportForm = z.object({
  reason: z.string().pipe(z.enum(REPORT_REASONS, 'report_reason_required')),
  note: optionalText(1000),
});

export interface Report extends z.output<typeof reportForm> {
  id: string;
  kind: 'thread' | 'listing' | 'review';
  target: string;
}
