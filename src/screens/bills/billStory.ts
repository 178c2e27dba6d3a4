// What a bill's page says: what is set aside for it and why, what is to pay and what has been.
import { countedCards, wholeCards } from '../../../core/balance/cards';
import { windowEnd } from '../../../core/balance/window';
import {
  type BillDiary,
  type CalendarEntry,
  dueAfter,
  entriesOf,
  entryOn,
  isToPay,
  MOST_DAYS_WAITING,
  nextToPay,
} from '../../../core/bills/calendar';
import { type BillQuestion, questionsOf } from '../../../core/bills/questions';
import { setAsideFor, whyBillStaysOut } from '../../../core/bills/setAside';
import { shiftDay } from '../../../core/days';
import { formatCents } from '../../../core/money';
import type { DatedLedger } from '../../hooks/balance/useLedger';
import { dueWords, stateWords } from '../../utils/billWords';

interface BillStory {
  /** Null once the bill has ended. */
  next: CalendarEntry | null;
  headline: string;
  explanation: string;
  questions: BillQuestion[];
  /** Those that wait, and the next that is due. */
  toPay: CalendarEntry[];
  /** Oldest first. */
  settled: CalendarEntry[];
}

export function billStory(diary: BillDiary, ledger: DatedLedger): BillStory {
  const { bill, known } = diary;
  const { today, settings, deposits } = ledger;
  const next = nextToPay(diary, today);
  const end = windowEnd(settings, today, deposits);
  const cards = wholeCards(countedCards(ledger, today));
  const book = { bills: [bill], occurrences: known };
  const { subtracted, spreading } = setAsideFor(book, {
    ...settings,
    today,
    windowEnd: end,
    through: end,
    wholeCards: cards,
  });
  const staysOut = whyBillStaysOut(bill, cards);
  const [share] = spreading;
  const isSetAside = next?.state === 'due' && !next.part && subtracted.length > 0;

  const reasons = [
    staysOut &&
      (bill.includedInSmartBalance
        ? `${staysOut}, so it isn’t set aside again.`
        : 'It isn’t counted in your smart balance.'),
    bill.varies && 'This bill varies, so we set aside the highest of its last three payments.',
    share && `It’s spread out, with ${formatCents(share.cents)} set aside so far.`,
    next?.state === 'waiting' && subtracted[0]?.state === 'waiting' && 'It stays set aside until we see it leave.',
  ];
  const waiting = entriesOf(diary, today, shiftDay(today, -MOST_DAYS_WAITING), today).filter(isToPay);
  const due = dueAfter(diary, today, today);
  const past = known.map(({ dueDate }) => entryOn(diary, dueDate, today)).filter((entry) => !isToPay(entry));

  return {
    next,
    headline: !next
      ? 'This bill has ended'
      : isSetAside
        ? `Set aside for ${dueWords(next.dueDate, today)}`
        : stateWords(next, today),
    explanation: next ? reasons.filter(Boolean).join(' ') : '',
    questions: questionsOf(diary, today),
    toPay: due ? [...waiting, due] : waiting,
    settled: past.filter(
      ({ mark, paidBy, returned, rejectedIds }) => mark ?? paidBy ?? returned ?? rejectedIds.length > 0,
    ),
  };
}
