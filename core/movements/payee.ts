// Who a bank's text names, whatever references, dates, letter case and truncation come with it.
import { closeUp, foldText, remembering, singleLine } from '../text';
import type { Movement } from './api';

/** A payee's first words, folded: "oakwood prop". Compare two with `sameKey`, as one may be cut short. */
export type PayeeKey = string;
export type Worded = Pick<Movement, 'merchant' | 'bankText'>;

const MOST_WORDS = 3;
/** A name that stops inside a word stands for a longer one only with this many letters, or this many of that word. */
const SHORTEST_CUT = { name: 11, word: 4, withWord: 7 };

const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(/\s+/));

/** What banks and payment apps put around a name. */
const BANK_WORDS = wordSet(
  `a the and of for from frm to on at by via with payment payments pay paid pmt pmts pymt pymts paymt epay epayment
   autopay autopmt automatic bill bills billpay billpmt recurring recur monthly online web purchase pur pos pin debit
   dbt crd ach ppd ccd eft dda ckcd checkcard chkcard withdrawal withdraw deposit dep transfer transfers xfer tfr
   trnsfr inst check chk cheque draft pending authorized preauthorized preauth transaction electronic external
   returned return reversal reversed refund item nsf received rcvd sent thank thanks you inc llc ltd corp co company
   www usa us venmo zelle paypal quickpay wire banking`,
);
/** Whatever follows these is a reference. */
const REFERENCE_WORDS = wordSet(
  'ref reference conf confirmation id des indn trace trn seq inv invoice acct date memo type',
);
/** Part of many a name, and no one by themselves. */
const PLAIN_WORDS = wordSet(
  'card credit visa mastercard savings saving sav checking ck account share my bank no number',
);
const MONTH_WORDS = wordSet(
  `jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july august september
   october november december`,
);
const STATES = wordSet(
  `al ak az ar ca ct dc de fl ga hi ia il in ks ky la ma md me mi mn mo ms mt nc nd ne nh nj nm nv ny oh ok or pa ri sc
   sd tn tx ut va vt wa wi wv wy`,
);

const CASH = /\batm\b|\bcash e?(?:withdrawal|advance|back|deposit)\b|^cash$|^money order\b/;
const BANK_PHRASES = new RegExp(
  [
    String.raw`^.*\borig co name:`,
    String.raw`^(?:mobile|internet|auto|digital|instant) (?=purchase|deposit|banking|transfer|tfr|xfer|pay|pmt|card)`,
    String.raw`\b(?:visa )?(?:debit|check) ?card\b|\bcard (?=purchase|transaction)|\bvisa (?=dda|pur|debit|direct)`,
    String.raw`\bdirect (?=dep|debit|pay)|\bcash ?app\b|\b(?:apple|google) (?:pay|cash)\b|\bpoint of sale\b`,
  ].join('|'),
  'g',
);
/** A web address or a labelled field closes the name. */
const CLOSERS = /\.(?:com|net|org|co|io|tv)\b|\b(?:co entry|orig id)\b|\bcard ?#|\bcard (?=ending|[\dx*]{4})/g;
/** A code that may be all letters, and the account holder's own name. */
const CODES = /\b(?:(?:web|ppd|ccd|co) id ?:?|(?:ref|conf|confirmation) ?#) ?\S+|\bindn:.*/g;
const TOWN_STARTS = wordSet('los las san santa new saint st fort');
/** These take the money for someone else, whose name follows a star. */
const GO_BETWEEN = /^(?:\p{L}{1,2}|tst|cnk|hlu|apl|ott|wpy|google)$/u;
const MASK = /x{3,}|^x+$/;
const GIBBERISH = /^[^aeiou\P{ASCII}]{6,}$/u;

/** The words before the first reference. References that come before any word are passed over. */
function leadingWords(text: string): string[] {
  const words: string[] = [];
  for (const token of text.match(/[\p{L}\p{M}\d]+(?:[/-]\d+)*|#/gu) ?? []) {
    if (BANK_WORDS.has(token) || /^\d\d?(?:st|nd|rd|th)?$/.test(token)) continue;
    const isWord = !/[\d#]/.test(token) && !MASK.test(token) && !REFERENCE_WORDS.has(token);
    if (isWord && !(words.length > 0 && GIBBERISH.test(token))) {
      words.push(token);
      continue;
    }
    const stuckToNumber = /^(\p{L}{4,})[\d/-]+$/u.exec(token)?.[1] ?? '';
    const named = !BANK_WORDS.has(stuckToNumber) && !REFERENCE_WORDS.has(stuckToNumber) && !MASK.test(stuckToNumber);
    if (named && stuckToNumber.length >= (words.length > 0 ? 5 : 4)) words.push(stuckToNumber);
    if (words.some((word) => !PLAIN_WORDS.has(word))) break;
    words.length = 0;
  }
  return words;
}

/** Without the month that was paid for, or the town and state that a card terminal adds. */
function withoutTimeAndPlace(words: string[]): string[] {
  const undated = words.filter((word) => !MONTH_WORDS.has(word));
  const kept = undated.length > 0 ? undated : words;
  if (!STATES.has(kept.at(-1) ?? '')) return kept;
  if (kept.length <= 3) return kept.slice(0, -1);
  return kept.slice(0, TOWN_STARTS.has(kept.at(-3) ?? '') ? -3 : -2);
}

const keyOfPattern = remembering((text: string): PayeeKey | null => {
  const folded = foldText(singleLine(text));
  if (CASH.test(folded)) return null;
  const bare = closeUp(folded).replace(BANK_PHRASES, ' ').replace(CLOSERS, ' # ').replace(CODES, ' # ');
  const [first = [], second = []] = bare
    .split('*')
    .map((part) => withoutTimeAndPlace(leadingWords(part)))
    .filter((words) => words.length > 0);
  const words = second.length > 0 && GO_BETWEEN.test(first.join(' ')) ? second : first;
  return words.every((word) => PLAIN_WORDS.has(word)) ? null : words.slice(0, MOST_WORDS).join(' ');
});

/** Null for text that names no one: "CHECK 1042", "Online Transfer", a bare "Venmo", a cash machine. */
// Texts that differ only in their digits are read once.
export const payeeKey = remembering((text) => keyOfPattern(text.replace(/[1-9]/g, '0')));

/** By the provider's cleaned name, or by the bank's own text where that name is no one's ("Zelle"). */
export function payeeOf({ merchant, bankText }: Worded): PayeeKey | null {
  return payeeKey(merchant) ?? (bankText ? payeeKey(bankText) : null);
}

/** Whether `whole` starts with `start`, however either is spaced: "wal mart" and "walmart super". */
function opens(start: string[], whole: string[]): boolean {
  const letters = start.join('');
  let opening = '';
  for (const word of whole) {
    opening += word;
    if (opening.length < letters.length) continue;
    const lettersOfWord = letters.length - (opening.length - word.length);
    const shortest = lettersOfWord >= SHORTEST_CUT.word ? SHORTEST_CUT.withWord : SHORTEST_CUT.name;
    return opening === letters || (letters.length >= shortest && opening.startsWith(letters));
  }
  return false;
}

const cutAlike = (word: string, other = ''): boolean =>
  word === other ||
  (Math.min(word.length, other.length) >= SHORTEST_CUT.word && (word.startsWith(other) || other.startsWith(word)));

const wordsOfKey = remembering((key) => key.split(' '));

export function sameKey(one: PayeeKey | null, other: PayeeKey | null): boolean {
  if (one === null || other === null || one[0] !== other[0]) return false;
  if (one === other) return true;
  const [words, others] = [wordsOfKey(one), wordsOfKey(other)];
  if (opens(words, others) || opens(others, words)) return true;
  const [few, many] = words.length <= others.length ? [words, others] : [others, words];
  return few.length > 1 && few[0] === many[0] && few.every((word, index) => cutAlike(word, many[index]));
}

/** Whether two texts name one payee. Text that names no one is the same as nothing. */
export const samePayee = (one: string, other: string): boolean => sameKey(payeeKey(one), payeeKey(other));

/** Whether either of a movement's texts names this payee. */
export function namesPayee(movement: Worded, key: PayeeKey | null): boolean {
  return (
    sameKey(payeeKey(movement.merchant), key) || (!!movement.bankText && sameKey(payeeKey(movement.bankText), key))
  );
}

/** A name to show: "OAKWOOD PROP ACH 0215 REF 90467" gives "Oakwood Prop". Text that is tidy already stays. */
export function payeeName(text: string): string {
  const line = singleLine(text);
  const key = payeeKey(line);
  const untidy = /\d{3}|[*#]|\d\/\d/.test(line) || line === line.toUpperCase();
  if (key === null || !untidy) return line;
  const shown = new Map(
    (line.match(/[\p{L}\p{M}'’&]+/gu) ?? []).map((word) => [foldText(word).replace(/['&]/g, ''), word]),
  );
  return key
    .split(' ')
    .map((word) => shown.get(word) ?? word)
    .map((word) => (/&|^[^aeiouy]+$/i.test(word) ? word.toUpperCase() : capitalised(word)))
    .join(' ');
}

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
