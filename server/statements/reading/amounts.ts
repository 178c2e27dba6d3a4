// Amounts as banks and spreadsheets write them. Anything that could mean two amounts is no amount.
import { MAX_AMOUNT_CENTS } from '../../../core/money';

export type DecimalMark = '.' | ',';

const LONGEST = 40;
const PLAIN = /^-?\d{1,8}\.\d\d$/;
const DECORATION = /US\$|USD|\$|^\s+|\s+$/gi;
const SIGNED = /^(?:\(\s*-?([^()]+?)\s*\)|([-+]?)\s*([\d.,](?:.*[\d.])?)\s*(-|CR|DR|DB)?)$/i;
const DIGITS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};
const ENDS_IN_CENTS = /([.,])\d{1,2}\D*$/;

/** The decimal mark that these amounts show, if any does. */
export function decimalMarkOf(texts: readonly string[]): DecimalMark | undefined {
  const marks = new Set(texts.map((text) => ENDS_IN_CENTS.exec(text.slice(-LONGEST))?.[1]));
  return (['.', ','] as const).find((mark) => marks.has(mark));
}

/** Cents with the sign as written. A closing "CR" or "DR" is no sign: see `markedDirection`. */
export function readAmount(text: string, fileMark?: DecimalMark): number | null {
  if (PLAIN.test(text)) return Math.round(Number(text) * 100) || 0;
  if (text.length > LONGEST) return null;
  const bare = text.replace(/[−–—]/g, '-').replace(DECORATION, '').trim();
  const [, bracketed, sign, unbracketed = '', suffix] = SIGNED.exec(bare) ?? [];
  const digits = bracketed ?? unbracketed;
  const mark = (ENDS_IN_CENTS.exec(digits)?.[1] as DecimalMark | undefined) ?? fileMark;
  const [, whole = '', fraction = ''] = DIGITS[mark ?? '.'].exec(digits) ?? [];
  const couldBeThousands = fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole) && (!mark || fraction[2] !== '0');
  if ((!whole && !fraction) || couldBeThousands || (sign && suffix === '-')) return null;

  const cents =
    Number(whole.replace(/\D/g, '') + fraction.slice(0, 2).padEnd(2, '0')) + Number((fraction[2] ?? '') >= '5');
  if (cents > MAX_AMOUNT_CENTS) return null;
  return bracketed || sign === '-' || suffix === '-' ? 0 - cents : cents;
}

export const isAmount = (text: string): boolean => readAmount(text) !== null;

/** 1 for an amount that ends in "CR", -1 for "DR", and otherwise 0. */
export function markedDirection(text: string): number {
  const mark = /(?:(CR)|D[RB])$/i.exec(text.slice(-2));
  return mark ? (mark[1] ? 1 : -1) : 0;
}
