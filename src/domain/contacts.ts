import { whatsAppUrl } from './phone';

export type ContactKind = 'phone' | 'whatsapp' | 'email' | 'website' | 'instagram';

const LINKS: Record<ContactKind, (detail: string, greeting: string) => string> = {
  phone: (phone) => `tel:${phone}`,
  whatsapp: whatsAppUrl,
  email: (address) => `mailto:${address}`,
  website: (url) => url,
  instagram: (handle) => `https://www.instagram.com/${handle}/`,
};

export interface Contact {
  kind: ContactKind;
  detail: string;
  url: string;
}

/** The ways to reach a vendor. `greeting` starts the WhatsApp chat. */
export function contactsOf(
  vendor: Record<ContactKind, string | null>,
  greeting: string,
): Contact[] {
  return (Object.keys(LINKS) as ContactKind[]).flatMap((kind) => {
    const detail = vendor[kind];
    return detail ? { kind, detail, url: LINKS[kind](detail, greeting) } : [];
  });
}
