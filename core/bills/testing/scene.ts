// One member's bills and ledger in memory, followed as the server follows them.
import { type Day, shiftDay } from '../../days';
import type { BillDecision } from '../api';
import { billCalendar } from '../calendar';
import { decide } from '../decisions';
import type { MatchedAccount } from '../matchingRound';
import { editRecord, newRecord, withPayments } from '../editing';
import { billOf, lessonsOf, missedDates } from '../lessons';
import { matchBills } from '../matching';
import type { NewBill } from '../newBill';
import { occurrencesOf } from '../occurrences';
import { billQuestions } from '../questions';
import type { Arrived, BillRecord } from '../records';
import { monthlyOn, type Schedule } from '../schedule';
import type { BillChange } from '../schemas';
import { setAsideFor } from '../setAside';

const cents = (dollars: number) => Math.round(dollars * 100);
/** "03-15" is in 2027. */
const dayOf = (day: string): Day => (day.length === 5 ? `2027-${day}` : day);

/** Amounts are in dollars. It starts on 10 March 2027, and a bill's id is its name. */
export class Scene {
  today: Day = '2027-03-10';
  records: BillRecord[] = [];
  rows: Arrived[] = [];
  accounts: MatchedAccount[] = [
    { id: 'checking', type: 'checking', carriedCents: null },
    { id: 'card', type: 'creditCard', carriedCents: null },
    { id: 'savings', type: 'savings', carriedCents: null },
  ];
  private arrival = 0;

  /** With a bill that was paid to a merchant of its name on its day in each of the last three months. */
  static paying(name: string, dollars: number, dueDay: number, fields: Partial<NewBill> = {}) {
    const scene = new Scene();
    const day = String(dueDay).padStart(2, '0');
    scene.history(
      name,
      dollars,
      ['2026-12', '2027-01', '2027-02'].map((month) => `${month}-${day}`),
    );
    return scene.add(name, dollars, dueDay, fields);
  }

  on(day: string) {
    this.today = dayOf(day);
    return this;
  }

  match(records = this.records) {
    const tied = new Map(this.rows.map((row) => [row.id, row]));
    const matching = matchBills(records, {
      accounts: this.accounts,
      movements: this.rows,
      tied,
      since: shiftDay(this.today, -190),
    });
    let step = matching.next();
    while (!step.done) step = matching.next();
    this.records = step.value;
    return this;
  }

  add(name: string, dollars: number, when: number | Schedule, fields: Partial<NewBill> = {}, madeFrom: Arrived[] = []) {
    const schedule = typeof when === 'number' ? monthlyOn(when, this.today) : when;
    const bill = { id: name, name, amountCents: cents(dollars), schedule, accountId: 'checking', ...fields };
    return this.match(withPayments([...this.records, newRecord(bill, this.now)], bill.id, madeFrom));
  }

  edit(change: BillChange, id = this.records[0]!.terms.id) {
    return this.match(
      this.records.map((record) => (record.terms.id === id ? editRecord(record, change, this.now) : record)),
    );
  }

  /** Money out, which arrives with the next match. */
  put(merchant: string, dollars: number, more: Partial<Arrived> = {}) {
    const arrival = ++this.arrival;
    const row = { id: `t${arrival}`, accountId: 'checking', amountCents: -cents(dollars), merchant, arrival, ...more };
    this.rows.push({ ...row, date: dayOf(more.date ?? this.today) });
    return this.rows.at(-1)!;
  }

  pay(merchant: string, dollars: number, more: Partial<Arrived> = {}) {
    const row = this.put(merchant, dollars, more);
    this.match();
    return row;
  }

  history(merchant: string, dollars: number | number[], days: string[], more: Partial<Arrived> = {}) {
    days.forEach((date, index) =>
      this.put(merchant, typeof dollars === 'number' ? dollars : dollars[index]!, { date, ...more }),
    );
    return this.match();
  }

  amend(row: Arrived, dollars: number) {
    this.rows = this.rows.map((each) => (each.id === row.id ? { ...each, amountCents: -cents(dollars) } : each));
    return this.match();
  }

  release(row: Arrived) {
    this.rows = this.rows.filter(({ id }) => id !== row.id);
    return this.match();
  }

  say(
    decision: BillDecision['decision'],
    dueDate: string,
    row: Arrived | null = null,
    billId = this.records[0]!.terms.id,
  ) {
    const { today, accounts } = this;
    return this.match(decide(this.records, { billId, dueDate: dayOf(dueDate), decision, row, today, accounts }));
  }

  /** Gives the way to link it again, which brings the same rows under new ids. */
  removeBank() {
    const { rows } = this;
    for (const tie of this.records.flatMap(({ ties }) => ties))
      tie.payment = { ...tie.payment, id: null, accountId: null };
    this.rows = [];
    this.match();
    return () => {
      for (const { id, arrival, merchant, amountCents, ...rest } of rows) this.put(merchant, -amountCents / 100, rest);
      return this.match();
    };
  }

  private get now() {
    return { today: this.today, arrival: this.arrival };
  }

  get book() {
    const occurrences = this.records.flatMap((record) =>
      occurrencesOf(billOf(record), { ...record, missed: missedDates(record, lessonsOf(record).payee) }),
    );
    return { bills: this.records.map((record) => billOf(record)), occurrences };
  }

  get bill() {
    return this.book.bills[0]!;
  }

  get amount() {
    return this.bill.amountCents / 100;
  }

  /** What is still to pay through that day, as "03-15 waiting 800". */
  toPay(through = '03-31', id = this.records[0]!.terms.id) {
    return billCalendar(this.book, this.today, shiftDay(this.today, -35), dayOf(through))
      .filter(({ billId, remainingCents }) => billId === id && remainingCents > 0)
      .map(({ dueDate, state, remainingCents }) => `${dueDate.slice(5)} ${state} ${remainingCents / 100}`);
  }

  setAside(through = '03-31', countUntilPaid = false) {
    const end = dayOf(through);
    const terms = {
      today: this.today,
      windowEnd: end,
      through: end,
      subtractBills: true,
      countUntilPaid,
      wholeCards: [],
    };
    return setAsideFor(this.book, terms).cents / 100;
  }

  get asks() {
    return billQuestions(this.book, this.today).map(({ kind }) => kind);
  }
}
