import { groupDigits } from './text';

export const MAX_AMOUNT_CENTS = 9_999_999_999;

/** "$1,200.50", or "−$64.40" with a true minus sign. */
export function formatCents(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '−' : ''}$${groupDigits(digits.slice(0, -2))}.${digits.slice(-2)}`;
}

/** As `formatCents`, with a plus sign on money in. */
export const formatMovement = (cents: number): string => `${cents > 0 ? '+' : ''}${formatCents(cents)}`;

/** For screen readers, which skip or misread a sign. */
export function speakMovement(cents: number): string {
  if (cents === 0) return formatCents(0);
  return `${formatCents(Math.abs(cents))} ${cents > 0 ? 'in' : 'out'}`;
}

/** Rounds half away from zero, with a nudge past the binary noise that makes 1.005 a hair under its half. */
export function centsFromDollars(dollars: number): number {
  const cents = Math.round(Math.abs(dollars) * 100 * (1 + 2 * Number.EPSILON));
  return dollars < 0 ? 0 - cents : cents;
}

export function sumCents<Item>(items: readonly Item[], centsOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + centsOf(item), 0);
}

export type TypedAmount = { cents: number; problem?: undefined } | { cents?: undefined; problem: string };

export const AMOUNT_TOO_LARGE = `Amounts can go up to ${formatCents(MAX_AMOUNT_CENTS)}.`;

/** Text that is copied from a page or a message often carries these. */
const INVISIBLE_MARKS = /\p{Cf}/gu;
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const WITH_DECIMAL_COMMA = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+),(\d{1,2})$/;

/** Reads an amount as people type it. Anything that could mean two amounts is refused, with the reason. */
export function readTypedAmount(text: string): TypedAmount {
  const bare = text
    .replace(INVISIBLE_MARKS, '')
    .trim()
    .replace(/^\+?\$?\s*/, '');
  const [, dollars = '', fraction = ''] = WITH_POINT.exec(bare) ?? WITH_DECIMAL_COMMA.exec(bare) ?? [];
  if (!dollars && !fraction) return { problem: whyUnreadable(bare) };
  const cents = Number(dollars.replaceAll(',', '') + fraction.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { problem: AMOUNT_TOO_LARGE } : { cents };
}

function whyUnreadable(bare: string): string {
  if (/^[-−–]/.test(bare)) return 'Enter the amount without a minus sign.';
  if (/^[\d,]*\.\d{3,}$/.test(bare)) return 'Use at most two digits after the point, like 12.50.';
  return 'Enter an amount like 12.50.';
}
