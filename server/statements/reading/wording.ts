import type { FileRow } from '../../../core/statements/api';
import { singleLine } from '../../../core/text';

const LONGEST_TEXT = 200;
const NO_TEXT = 'No description';

const LONG_NUMBER = /\d{9,}|\b\d{4}(?:[ -]\d{4}){2,3}\b|\b\d{4}[ -]\d{6}[ -]\d{5}\b/g;
const NUMBERED_ACCOUNT =
  /(?<=\b(?:acct?|account|a\/c|card|checking|savings|sav|to|from)\b[ .:#]{0,3}(?:no|number)?[ .:#]{0,3})\d[\d-]{3,}\d/gi;
/** Words that say how money moved, and not with whom. */
const ONLY_MECHANICS =
  /^(?:(?:ach|pos|eft|atm|debit|credit|card|check ?card|purchase|withdrawal|deposit|payment|electronic|external|preauthorized|recurring|point of sale|transaction|visa|pin|signature|no description)\b[\s\-/:]*)*$/i;

/** What banks put before a shop's name, and would fill a row before the name began. */
const PREAMBLE =
  /^(?:(?:purchase|recurring payment) authorized on [\d/]+|(?:check ?card|purchase) \d{4}|(?:debit|digital) card purchase|(?:pos|ach) (?:debit|purchase|withdrawal))[\s:-]+(?=\p{L})/iu;
/** The long reference that follows such a name, as `cleanText` leaves it. */
const REFERENCE = / [A-Z]?…\d{4}.*$/;

type Wording = Pick<FileRow, 'merchant' | 'bankText'>;

export const lastFour = (number: string): string | null => /\d{4}$/.exec(number.replace(/[\s-]/g, ''))?.[0] ?? null;

const shortened = (number: string): string => `…${number.replace(/\D/g, '').slice(-4)}`;

/** One line of bounded length, with anything that could be an account number cut to its last four digits. */
export function cleanText(text: string, ownNumber = ''): string {
  let line = singleLine(text.slice(0, 2 * LONGEST_TEXT));
  if (/\d{4}/.test(line)) {
    if (/^\d{5,}$/.test(ownNumber)) line = line.replaceAll(ownNumber, shortened);
    line = line.replace(LONG_NUMBER, shortened).replace(NUMBERED_ACCOUNT, shortened);
  }
  return line.length > LONGEST_TEXT ? [...line].slice(0, LONGEST_TEXT).join('') : line;
}

/** From a row's texts, best first: the first that names someone, and beside it whatever the others add. */
export function wordingOf(texts: readonly string[], ownNumber?: string): Wording {
  const given = texts.filter(Boolean).map((text) => cleanText(text, ownNumber));
  const merchant = given.find((text) => !ONLY_MECHANICS.test(text)) ?? (given.find(Boolean) || NO_TEXT);
  const others = given.filter((text) => !merchant.includes(text));
  if (!others.length) return { merchant, bankText: null };
  const whole = others.some((text) => text.toLowerCase().includes(merchant.toLowerCase()))
    ? others
    : [merchant, ...others];
  return { merchant, bankText: cleanText([...new Set(whole)].join(' ')) };
}

/** The merchant without the bank's words around it, with the whole kept as the bank's text. */
export function nameFirst({ merchant, bankText }: Wording): Wording {
  const name = merchant.replace(PREAMBLE, '');
  const stays = name === merchant || ONLY_MECHANICS.test(name);
  return stays ? { merchant, bankText } : { merchant: name.replace(REFERENCE, ''), bankText: bankText ?? merchant };
}
