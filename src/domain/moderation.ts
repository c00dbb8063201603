import type { Report } from './reports';

export const REPORT_QUEUES = ['open', 'closed', 'stopped'] as const;
export type ReportQueue = (typeof REPORT_QUEUES)[number];

export type ReportAction =
  'dismiss' | 'hideReview' | 'showReview' | 'removeListing' | 'stopAuthor' | 'restoreAuthor';

/** A report's own copy of what was reported. */
export interface Evidence {
  review: {
    authorName: string;
    vendorId: string;
    vendorName: string;
    rating: number;
    text: string;
  };
  listing: {
    authorName: string;
    title: string;
    designer: string | null;
    description: string;
    priceJmd: number;
    photoUrls: string[];
  };
  thread: {
    authorName: string;
    title: string;
    /** Left out of a list of reports. */
    messages?: { senderName: string; byAuthor: boolean; text: string; sentAt: string }[];
  };
}

export type FiledReport = Pick<Report, 'id' | 'reason' | 'note'> & {
  targetId: string;
  status: 'open' | 'dismissed' | 'upheld';
  createdAt: string;
  reporterName: string;
  /** Null once the account is deleted. */
  authorStopped: boolean | null;
  /** Null for a thread, and once the review or listing is deleted. */
  takenDown: boolean | null;
} & { [Kind in keyof Evidence]: { kind: Kind; evidence: Evidence[Kind] } }[keyof Evidence];

/** What staff can still do about a report. */
export function actionsOn({ kind, status, takenDown, authorStopped }: FiledReport): ReportAction[] {
  const actions: ReportAction[] = [];
  if (status === 'open') actions.push('dismiss');
  if (kind === 'review' && takenDown !== null)
    actions.push(takenDown ? 'showReview' : 'hideReview');
  if (kind === 'listing' && takenDown === false) actions.push('removeListing');
  if (authorStopped !== null) actions.push(authorStopped ? 'restoreAuthor' : 'stopAuthor');
  return actions;
}
