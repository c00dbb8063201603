import type { Database } from '@/types/database';
import { callFunction } from './callFunction';

export type MailResult = Database['public']['Functions']['invitation_report']['Returns'][number];

export function mailInvitations(sendId: string, guestIds: string[]): Promise<MailResult[]> {
  return callFunction('send-invitations', { sendId, guestIds });
}
