const INTERNATIONAL_PREFIX = /^(\+|00|011)/;

/** A typed number in E.164, or null if it isn't one. Seven digits are a Jamaican number. */
export function parsePhone(typed: string): string | null {
  // Numbers copied from a contact card carry invisible direction marks.
  const compact = typed
    .replace('(0)', '')
    .replace(/[\s().\-\u2010-\u2015\u200e\u202a-\u202e]/g, '');
  if (INTERNATIONAL_PREFIX.test(compact)) {
    const digits = compact.replace(INTERNATIONAL_PREFIX, '');
    return /^(1[2-9]\d{9}|[2-9]\d{7,14})$/.test(digits) ? `+${digits}` : null;
  }
  if (/^[2-9]\d{6}$/.test(compact)) return `+1876${compact}`;
  return /^1?[2-9]\d{9}$/.test(compact) ? `+1${compact.slice(-10)}` : null;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}

export function whatsAppUrl(phone: string | null, text = ''): string {
  return `https://wa.me/${phone?.slice(1) ?? ''}?text=${encodeURIComponent(text)}`;
}
