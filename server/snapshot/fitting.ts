// Keeps a snapshot small enough for a phone to store. Only a member near several limits at once has anything left out.
import type { Occurrence } from '../../core/bills/api';
import { LIMITS_OF_USE } from '../../core/limits';
import { sumCents } from '../../core/money';
import type { Snapshot } from '../../core/snapshot';
import { pageOf } from '../inbox/listing';

export const MOST_SNAPSHOT_BYTES = 1_000_000;

const FEW = 3;
const BANK_TEXT_BYTES = { merchant: 32, bankText: 32, payee: 32, payer: 32, mask: 32 };
/** A typed name in plain letters is never longer. */
const NAME_BYTES = { name: LIMITS_OF_USE.nameLength, fromWhom: LIMITS_OF_USE.nameLength };

const bytesOf = (text: string): number => Buffer.byteLength(JSON.stringify(text)) - '""'.length;

function cutTo(bytes: number, text: string): string {
  if (bytesOf(text) <= bytes) return text;
  let cut = '';
  let room = bytes - bytesOf('…');
  for (const character of text) {
    room -= bytesOf(character);
    if (room < 0) break;
    cut += character;
  }
  return `${cut}…`;
}

/** Cuts the text of these fields, wherever they are. One with no room is left out. */
function withTextCut(snapshot: Snapshot, bytesByField: Record<string, number>): Snapshot {
  const cut = (field: string, value: unknown): unknown => {
    const bytes = bytesByField[field];
    if (typeof value !== 'string' || bytes === undefined) return value;
    return bytes > 0 ? cutTo(bytes, value) : undefined;
  };
  return JSON.parse(JSON.stringify(snapshot, cut)) as Snapshot;
}

/** The app reads on from the cursor. */
function withShortInbox({ inbox, ...rest }: Snapshot): Snapshot {
  return { ...rest, inbox: { ...inbox, ...pageOf(inbox.items, FEW), worthALook: inbox.worthALook.slice(0, FEW) } };
}

/** It adds up as before, and the bill's own page reads the whole of it. */
function summedUp({ earlierPayments, ...occurrence }: Occurrence): Occurrence {
  const payments = earlierPayments && occurrence.paidBy && [...earlierPayments, occurrence.paidBy];
  const shareCents = occurrence.shareCents ?? (payments ? sumCents(payments, (paid) => -paid.amountCents) : undefined);
  return { ...occurrence, shareCents, rejectedIds: [] };
}

function withLessOfThePast(snapshot: Snapshot): Snapshot {
  const { occurrences, doneReminders } = snapshot;
  return { ...snapshot, occurrences: occurrences.map(summedUp), doneReminders: doneReminders.slice(0, FEW) };
}

/** The rest follow as these are answered. */
function withFewQuestions(snapshot: Snapshot): Snapshot {
  const { reminders, offers } = snapshot;
  const asking = reminders.filter(({ likelyRepayments }) => likelyRepayments.length).slice(0, FEW);
  const bills = offers.bills.slice(0, FEW);
  return {
    ...snapshot,
    reminders: reminders.map((each) => (asking.includes(each) ? each : { ...each, likelyRepayments: [] })),
    offers: { ...offers, bills, totalCents: sumCents(bills, ({ amountCents }) => amountCents) },
  };
}

/** The least missed first. Every account, bill and open reminder stays, and so does every amount. */
const SAVINGS: ((snapshot: Snapshot) => Snapshot)[] = [
  withShortInbox,
  (snapshot) => withTextCut(withFewQuestions(withLessOfThePast(snapshot)), BANK_TEXT_BYTES),
  (snapshot) => withTextCut(snapshot, { ...NAME_BYTES, bankText: 0 }),
];

export function snapshotJson(whole: Snapshot): Buffer {
  let snapshot = whole;
  let json = Buffer.from(JSON.stringify(snapshot));
  for (const save of SAVINGS) {
    if (json.length < MOST_SNAPSHOT_BYTES) break;
    snapshot = save(snapshot);
    json = Buffer.from(JSON.stringify(snapshot));
  }
  return json;
}
