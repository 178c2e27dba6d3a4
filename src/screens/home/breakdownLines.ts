// The lines that add up to the number.
import type { Account } from '../../../core/accounts/api';
import type { FormulaSettings } from '../../../core/balance/api';
import type { CountedCard } from '../../../core/balance/cards';
import type { BalancePicture } from '../../../core/balance/smartBalance';
import { formatCents, sumCents } from '../../../core/money';
import type { IconName } from '../../constants/icons';
import { WINDOW_WORDS } from '../../utils/windowWords';

export interface BreakdownLine {
  icon: IconName;
  label: string;
  /** Cents, or why there are none. */
  value: number | string;
  beneath?: string;
}

const LEFT_OUT = 'Not subtracted';
const icon = 'card-outline';

const ifKnown = (accounts: readonly Account[], cents: number): BreakdownLine['value'] =>
  accounts.length && accounts.every(({ balanceKnown }) => !balanceKnown) ? 'Not known yet' : cents;

function debtWords(cards: readonly CountedCard[]): string | undefined {
  if (!cards.some(({ card }) => card.balanceKnown)) return undefined;
  const owed = `${formatCents(sumCents(cards, ({ owedCents }) => owedCents))} owed in all`;
  const paidDownCents = sumCents(cards, (counted) => counted.paidDownCents);
  return paidDownCents ? `${owed} · ${formatCents(paidDownCents)} paid down` : owed;
}

function wholeDebtLine(whole: readonly CountedCard[]): BreakdownLine {
  const cents = sumCents(whole, ({ subtractedCents }) => subtractedCents);
  const unbilled = whole.find(({ card }) => card.carriedCents !== null)?.card;
  const accounts = whole.map(({ card }) => card);
  const line = { icon, label: 'Owed on cards', value: ifKnown(accounts, -cents) } as const;
  return unbilled ? { ...line, beneath: `All of ${unbilled.name} counts until a bill pays it` } : line;
}

function cardLines(cards: readonly CountedCard[]): BreakdownLine[] {
  const counting = (kind: CountedCard['counts']): CountedCard[] => cards.filter(({ counts }) => counts === kind);
  const [whole, payingDown, off] = [counting('whole'), counting('new'), counting('nothing')];
  const lines = payingDown.map((counted): BreakdownLine => {
    const { card, subtractedCents } = counted;
    return {
      icon,
      label: `New on ${card.name}`,
      value: ifKnown([card], -subtractedCents),
      beneath: debtWords([counted]),
    };
  });
  if (whole.length || !cards.length) lines.unshift(wholeDebtLine(whole));
  if (off.length) {
    const several = lines.length ? 'Other cards' : 'Cards';
    const label = (off.length === 1 && off[0]?.card.name) || several;
    lines.push({ icon, label, value: LEFT_OUT, beneath: debtWords(off) });
  }
  return lines;
}

export function breakdownLines(settings: FormulaSettings, picture: BalancePicture): BreakdownLine[] {
  const { balance, subtracted, spreading, counted, cards } = picture;
  const window = WINDOW_WORDS[settings.billWindow].name.toLowerCase();
  const span = subtracted.some(({ state }) => state === 'waiting') ? `waiting and ${window}` : window;
  const spreadCents = sumCents(spreading, ({ cents }) => cents);
  const dueCents = balance.billsCents - balance.keptBackCents - spreadCents;
  const checking = counted.filter(({ type }) => type === 'checking');
  const ifAny: BreakdownLine[] = [
    { icon: 'layers-outline', label: 'Put by for later bills', value: -spreadCents },
    { icon: 'lock-closed-outline', label: 'Kept back for after payday', value: -balance.keptBackCents },
    { icon: 'umbrella-outline', label: 'Cushion', value: -balance.cushionCents },
  ];
  return [
    { icon: 'wallet-outline', label: 'In checking', value: ifKnown(checking, balance.checkingCents) },
    ...cardLines(cards),
    { icon: 'calendar-clear-outline', label: `Bills, ${span}`, value: settings.subtractBills ? -dueCents : LEFT_OUT },
    ...ifAny.filter(({ value }) => value),
  ];
}
