import { type SetAside, setAsideFor, type SetAsideTerms } from '../bills/setAside';
import type { DatedLedger } from './formulaChoices';
import { type BalancePicture, smartBalanceOf } from './smartBalance';

/** `smartBalanceOf` for one set of choices after another. Most leave the bills as they were, which are most of the work. */
export function previewer(): (ledger: DatedLedger) => BalancePicture | null {
  let last: { book: Pick<DatedLedger, 'bills' | 'occurrences'>; terms: string; setAside: SetAside } | undefined;

  function setAsideOf(book: DatedLedger, given: SetAsideTerms): SetAside {
    const { today, windowEnd, through, subtractBills, countUntilPaid, wholeCards } = given;
    const billedCards = wholeCards
      .map(({ id }) => id)
      .filter((id) => book.bills.some((bill) => bill.paysCardId === id));
    const terms = [today, windowEnd, through, subtractBills, countUntilPaid, ...billedCards].join();
    if (last?.terms !== terms || last.book.bills !== book.bills || last.book.occurrences !== book.occurrences) {
      last = { book, terms, setAside: setAsideFor(book, given) };
    }
    return last.setAside;
  }

  return (ledger) => smartBalanceOf(ledger, ledger.today, (terms) => setAsideOf(ledger, terms));
}
