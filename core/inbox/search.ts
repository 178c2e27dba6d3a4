import { readTypedAmount } from '../money';
import { foldText } from '../text';
import type { Transaction } from './api';

/** One of the things that were typed. It is found as text or, if it reads as one, equals the amount. */
export interface SearchPiece {
  text: string;
  cents?: number;
}

/** Invisible, apart from the two joiners that emoji and some scripts need. */
const PASTED_MARKS = /(?!\u200c|\u200d)\p{Cf}/gu;

export function searchPieces(search: string): SearchPiece[] {
  const texts = foldText(search)
    .replace(PASTED_MARKS, '')
    .replace(/\$\s+(?=\d)/g, '$')
    .split(/\s+/);
  return [...new Set(texts)]
    .filter(Boolean)
    .map((text) => ({ text, cents: readTypedAmount(text.replace(/^[-−–+]/, '')).cents }));
}

export function fitsSearch(
  { merchant, bankText, note, amountCents }: Transaction,
  pieces: readonly SearchPiece[],
): boolean {
  const searched = foldText([merchant, bankText, note].join('\n'));
  return pieces.every(({ text, cents }) => searched.includes(text) || cents === Math.abs(amountCents));
}
