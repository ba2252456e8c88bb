export const MAX_SEARCH_LENGTH = 100;
const MIN_HISTORY_SEARCH_LENGTH = 3;
const UNDECOMPOSABLE_LETTERS: Record<string, string> = {ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss'};

/** Returns the words of `text`, lowercased and reduced to unaccented letters and digits. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[øłđıß]/g, letter => UNDECOMPOSABLE_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .split(/\s+/)
    .filter(Boolean);
}

export function isHistorySearch(search: string): boolean {
  return splitSearchWords(search).join('').length >= MIN_HISTORY_SEARCH_LENGTH;
}

/** Creates a filter that ignores case, accents, punctuation and word order. */
export function createSearchFilter<Row extends object>(
  getSearchedValues: (row: Row) => string[],
): <Match extends Row>(rows: Match[], search: string) => Match[] {
  // Rows are immutable, so each is normalized once rather than on every keystroke.
  const searchTextByRow = new WeakMap<Row, string>();

  function getSearchText(row: Row): string {
    const searchText =
      searchTextByRow.get(row) ?? splitSearchWords(getSearchedValues(row).join(' ')).join(' ');
    searchTextByRow.set(row, searchText);
    return searchText;
  }

  return (rows, search) => {
    const words = splitSearchWords(search);
    return rows.filter(row => words.every(word => getSearchText(row).includes(word)));
  };
}
