import type { Movement } from '../movements/api';
import { closeUp, foldText, remembering, singleLine } from '../text';

/** Alone, these say nothing of who is meant by "the team at work" or "Mr Lee". */
const JOINING_WORDS = new Set(
  'the and for from to of at my our mr mrs ms dr inc llc ltd corp co de la van von'.split(' '),
);

/** Equal for one person, however their name is typed. */
export const payerKey = (name: string | null): string => foldText(singleLine(name ?? ''));

/** A short id that every device and the server work out alike. */
export function idFrom(text: string): string {
  const hash = (base: number): string =>
    [...text].reduce((sum, letter) => (sum * base + (letter.codePointAt(0) ?? 0)) % 2_147_483_647, 1).toString(36);
  return `${hash(1_114_117)}-${hash(1_299_709)}`;
}

/** "O’Neil" gives "oneil" as well as "o" and "neil", and "SAM4417" gives "sam". */
const wordsIn = remembering((text: string): ReadonlySet<string> => {
  const folded = foldText(text);
  const spellings = `${folded} ${closeUp(folded)}`;
  return new Set([...(spellings.match(/[\p{L}\p{M}\d]+/gu) ?? []), ...(spellings.match(/[\p{L}\p{M}]+/gu) ?? [])]);
});

const nameWords = remembering((name: string): string[] => {
  const words: string[] = closeUp(foldText(name)).match(/[\p{L}\p{M}\d]+/gu) ?? [];
  const telling = words.filter((word) => word.length > 1 && !JOINING_WORDS.has(word));
  return telling.length ? telling : words;
});

/** How much of a name a movement carries as whole words, from 0 for none to 1 for all. */
export function partNamed(name: string, { merchant, bankText }: Pick<Movement, 'merchant' | 'bankText'>): number {
  const wanted = nameWords(name);
  const carried = wordsIn(bankText ? `${merchant} ${bankText}` : merchant);
  return wanted.length && wanted.filter((word) => carried.has(word)).length / wanted.length;
}

/** The names that could complete what is typed, each once, in the order given. */
export function payersLike(typed: string, names: readonly (string | null)[]): string[] {
  const wanted = payerKey(typed);
  const offered = new Map<string, string>();
  for (const name of names) {
    const key = payerKey(name);
    if (name && ` ${key}`.includes(` ${wanted}`) && !offered.has(key)) offered.set(key, name);
  }
  return [...offered.values()];
}

/** "Sam", "Sam and Jo", "Sam, Jo and Priya", "Sam, Jo and 4 others". */
export function namesInWords(names: readonly string[]): string {
  const shown = names.length > 3 ? [...names.slice(0, 2), `${names.length - 2} others`] : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown.join();
}
