// From what the Formula screen holds to what Save sends, and to the ledger that the server will then have.
import { countableAccounts } from '../accounts/counting';
import { isDay } from '../days';
import type { SettingsChange } from '../members/api';
import { formatCents, readTypedAmount } from '../money';
import type { FormulaSettings, Inclusion, PayRhythm } from './api';
import type { Ledger } from './smartBalance';

export interface FormulaChoices extends Omit<FormulaSettings, 'payday' | 'cushionCents'> {
  /** Blank until a day is chosen. */
  payday: string;
  payRhythm: PayRhythm;
  /** As typed. */
  cushion: string;
}

/** The account and bill switches that the member has touched, by id. */
export type Switches = Readonly<Record<string, boolean>>;

export type FormulaChange = FormulaSettings & Required<Pick<SettingsChange, 'accounts' | 'bills'>>;

export function choicesOf(settings: FormulaSettings): FormulaChoices {
  const { billWindow, subtractCards, subtractBills, countUntilPaid, payday, cushionCents } = settings;
  return {
    billWindow,
    subtractCards,
    subtractBills,
    countUntilPaid,
    payday: payday?.date ?? '',
    payRhythm: payday?.every ?? 'twoWeeks',
    cushion: cushionCents ? formatCents(cushionCents) : '',
  };
}

const cushionOf = (typed: string): number | undefined => (typed.trim() ? readTypedAmount(typed).cents : 0);

/** A half-typed cushion or payday leaves the saved one in place. Switches of things that have gone are dropped. */
export function formulaChange(ledger: Ledger, choices: FormulaChoices, switches: Switches): FormulaChange {
  const { payday, payRhythm, cushion, ...plain } = choices;
  const hasPayday = plain.billWindow === 'untilPayday' && isDay(payday);
  return {
    ...plain,
    payday: hasPayday ? { date: payday, every: payRhythm } : ledger.settings.payday,
    cushionCents: cushionOf(cushion) ?? ledger.settings.cushionCents,
    accounts: flipped(countableAccounts(ledger.accounts, ledger.institutions), switches),
    bills: flipped(ledger.bills, switches),
  };
}

function flipped(items: readonly Inclusion[], switches: Switches): Inclusion[] {
  return items
    .filter(({ id, includedInSmartBalance }) => switches[id] === !includedInSmartBalance)
    .map(({ id, includedInSmartBalance }) => ({ id, includedInSmartBalance: !includedInSmartBalance }));
}

export function ledgerAfter(ledger: Ledger, { accounts, bills, ...settings }: FormulaChange): Ledger {
  return { ...ledger, settings, accounts: switched(ledger.accounts, accounts), bills: switched(ledger.bills, bills) };
}

function switched<Item extends Inclusion>(items: readonly Item[], changes: readonly Inclusion[]): Item[] {
  const changeOf = new Map(changes.map((change) => [change.id, change]));
  return items.map((item) => (changeOf.has(item.id) ? { ...item, ...changeOf.get(item.id) } : item));
}

/** True when saving would change something, or the cushion holds text that cannot be saved yet. */
export function hasUnsaved(ledger: Ledger, choices: FormulaChoices, switches: Switches): boolean {
  const { accounts, bills, ...settings } = formulaChange(ledger, choices, switches);
  const spelt = (each: FormulaSettings): string => JSON.stringify(choicesOf(each));
  const halfTyped = cushionOf(choices.cushion) === undefined;
  return halfTyped || accounts.length > 0 || bills.length > 0 || spelt(settings) !== spelt(ledger.settings);
}
