/** Text as a search compares it: no case, accents or apostrophes. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .trim();
}

export function initials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\d]/u.exec(word)?.[0] ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

/** Joins the parts of a caption that are present. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
