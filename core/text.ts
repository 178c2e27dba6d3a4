const ACCENTS = /[\u0300-\u036f]/g;
const CARD_TERMINAL_PHRASES = /\b(?:debit|check) ?card\b/g;

/** Words that banks and people add to any name, so sharing one says nothing. */
const FILLERS = new Set(
  `the and for from with payment payments pay paid pmt pymt autopay bill bills billpay monthly recurring online
   purchase debit pos ach ppd web inc llc ltd corp com www`.split(/\s+/),
);

// The same merchants come up in every match.
const wordsByName = new Map<string, ReadonlySet<string>>();
const MOST_NAMES_KEPT = 5000;

/** Text as it is compared: without letter case or accents, and with a phone's curly apostrophe made straight. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(ACCENTS, '').toLowerCase().replaceAll('ς', 'σ').replace(/[‘’]/g, "'");
}

/** One line, whatever breaks, control characters or direction overrides the text came with. */
export function singleLine(text: string): string {
  return text.replace(/[\p{Cc}\s\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();
}

/** The words that can tell one name from another. "Sam's" gives both "sam" and "sams", as banks drop apostrophes. */
export function tellingWords(name: string): ReadonlySet<string> {
  const known = wordsByName.get(name);
  if (known) return known;
  const folded = foldText(name).replace(CARD_TERMINAL_PHRASES, ' ');
  const words = `${folded} ${folded.replaceAll("'", '')}`.match(/\p{L}{3,}/gu) ?? [];
  const telling = new Set(words.filter((word) => !FILLERS.has(word)));
  if (wordsByName.size >= MOST_NAMES_KEPT) wordsByName.clear();
  wordsByName.set(name, telling);
  return telling;
}

export function sharesWord(words: ReadonlySet<string>, others: ReadonlySet<string>): boolean {
  for (const word of words) if (others.has(word)) return true;
  return false;
}

/** "1 bill", "1,200 bills". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${groupDigits(count)} ${count === 1 ? one : many}`;
}

export const groupDigits = (whole: number | string): string => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** Orders days, instants and ids, which all sort as plain text. */
export const compareText = (one: string, other: string): number => (one < other ? -1 : Number(one > other));
