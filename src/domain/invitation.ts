export const MAX_INVITATIONS_PER_SEND = 200;
export const MAX_DIETARY_LENGTH = 300;
export const MAX_ALLOWANCE = 10;

export interface RsvpLink {
  token: string;
  key: string;
}

export interface RsvpReply {
  attending: boolean;
  partyCount: number;
  dietary: string | null;
}

export interface Invitation extends Omit<RsvpReply, 'attending'> {
  partnerNames: string[];
  date: string | null;
  time: string | null;
  parish: string;
  venueText: string | null;
  note: string | null;
  lastDay: string | null;
  open: boolean;
  guestName: string;
  allowance: number;
  attending: boolean | null;
}

export function rsvpUrl(siteUrl: string, { token, key }: RsvpLink): string {
  return `${siteUrl.replace(/\/$/, '')}/rsvp/${token}/${key}`;
}

export function coupleName(partnerNames: string[]): string {
  return partnerNames.join(' & ');
}

export function placeName(venue: string | null, parish: string): string {
  if (!venue) return parish;
  return venue.endsWith(parish) ? venue : `${venue}, ${parish}`;
}
