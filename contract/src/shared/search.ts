/** Letters whose mark is part of their shape, so Unicode does not decompose them. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ŧ: 't',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

/** Text as people type it into a search box: lower case, without marks, apostrophes or hyphens. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f'’ʻʼ`\-‐‑]/g, '')
    .replace(/[øłđðħıŧßæœþς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** The folded text that a record is found by. */
export function searchText(...parts: (string | null | undefined)[]): string {
  return fold(parts.filter(Boolean).join(' '));
}

export function searchWords(query: string): string[] {
  return fold(query)
    .split(/[\s,;]+/)
    .filter(Boolean);
}

/** Whether folded text holds every word, in any order. */
export function hasWords(folded: string, words: string[]): boolean {
  return words.every((word) => folded.includes(word));
}
