// Soft hyphen, zero-width space, word joiner and direction marks. Emoji need U+200D, so it stays.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

/** Removes the invisible characters of pasted text, and collapses and trims its white space. */
export function normalizeLine(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Joins the non-empty parts of a one-line summary. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => [...word][0]?.toUpperCase()).join('');
}

/** Hides all but the last three characters, and at least half, of a document number. */
export function maskDocument(document: string): string {
  const visibleLength = Math.min(3, Math.floor(document.length / 2));
  return `••••${document.slice(document.length - visibleLength)}`;
}
