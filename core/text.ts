const ACCENTS = /[\u0300-\u036f]/g;
const INITIAL_WITH_HYPHEN = /\b(\p{L})-(?=\p{L})/gu;
const CARD_TERMINAL_PHRASES =
  /\b(?:(?:visa )?(?:debit|check) ?card|(?:pos|point of sale)(?: withdrawal)?|visa (?=dda|pur|debit))\b/g;

/** Words that banks and people add to any name, so sharing one says nothing. */
const FILLERS = new Set(
  `the and for from with payment payments pay paid pmt pymt autopay bill bills billpay monthly recurring online
   purchase debit pos ach ppd web inc llc ltd corp com www card pending hold authorized preauth ref eft
   authorization preauthorized temporary processing transaction dbt crd chkcard ckcd dda pur pin`.split(/\s+/),
);

const MOST_TEXTS_KEPT = 20_000;

/** Works each text out once, as the same merchants come up in every match. */
export function remembering<Result, Key = string>(work: (text: Key) => Result): (text: Key) => Result {
  const results = new Map<Key, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size >= MOST_TEXTS_KEPT) results.clear();
    const result = work(text);
    results.set(text, result);
    return result;
  };
}

/** Text as it is compared: without letter case or accents, and with a phone's curly apostrophe made straight. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(ACCENTS, '').toLowerCase().replaceAll('ς', 'σ').replace(/[‘’]/g, "'");
}

/** One line, whatever breaks, control characters or direction overrides the text came with. */
export function singleLine(text: string): string {
  return text.replace(/[\p{Cc}\s\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim();
}

/** "AT&T" and "Sam's" as banks write them: "att" and "sams". */
export const closeUp = (folded: string): string => folded.replace(/(?<=\b\p{L}{1,2}) ?& ?(?=\p{L}{1,2}\b)|'/gu, '');

/** The words that can tell one name from another. "Sam's" and "T-Mobile" also give "sams" and "tmobile", as banks write them. */
export const tellingWords = remembering((name: string): ReadonlySet<string> => {
  const folded = foldText(name).replace(CARD_TERMINAL_PHRASES, ' ');
  const words = `${folded} ${closeUp(folded).replace(INITIAL_WITH_HYPHEN, '$1')}`.match(/\p{L}{3,}/gu) ?? [];
  return new Set(words.filter((word) => !FILLERS.has(word)));
});

const piecesOf = remembering((name: string): string[] => closeUp(foldText(name)).match(/[\p{L}\d]+/gu) ?? []);

/** A name with no telling word, such as "BP" or "O2", counts whole. */
function isShortNameIn(name: string, text: string): boolean {
  if (tellingWords(name).size > 0) return false;
  const whole = piecesOf(name)
    .filter((piece) => !FILLERS.has(piece))
    .join('');
  return /\p{L}/u.test(whole) && piecesOf(text).includes(whole);
}

/** In any letter case, with numbers, fillers and the bank's own words aside. */
export function shareWord(one: string, other: string): boolean {
  return sharesWord(tellingWords(one), tellingWords(other)) || isShortNameIn(one, other) || isShortNameIn(other, one);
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
