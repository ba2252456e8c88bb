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
