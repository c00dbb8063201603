import type { Invitation, RsvpLink, RsvpReply } from '@/domain/invitation';
import type { Database } from '@/types/database';
import { callFunction } from './api';

export type MailResult = Database['public']['Functions']['invitation_report']['Returns'][number];

export function mailInvitations(sendId: string, guestIds: string[]): Promise<MailResult[]> {
  return callFunction('send-invitations', { sendId, guestIds });
}

export function fetchInvitation(link: RsvpLink): Promise<Invitation> {
  return callFunction('rsvp-get', link);
}

export function submitReply(link: RsvpLink, reply: RsvpReply): Promise<Invitation> {
  return callFunction('rsvp-submit', { ...link, ...reply });
}
