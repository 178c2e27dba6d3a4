// The inbox and reminders.
import type { Snapshot } from '../../../core/snapshot';
import type { TestMember } from '../../../server/testing/client';
import { REMINDERS } from '../reminders';
import { type Journey, undo, type World } from './journey';

const REVIEW = ['POST /transactions/review'];
const SET = 'POST /transactions/:id/reminder';
const CHANGE = ['PATCH /reminders/:id'];
const REPAY = ['PUT /reminders/:id/repayments/:repaymentId'];
const UNREPAY = ['DELETE /reminders/:id/repayments/:repaymentId'];

const CHARGES = { Airport: -90_00, Bakery: -60_00, Cinema: -24_00, Diner: -18_00 };

/** The charges are listed in that order, newest first. */
async function withCharges(world: World) {
  const { me, pine } = await world.linkedMember({
    history: (bank) =>
      Object.entries(CHARGES).forEach(([name, cents], index) =>
        bank.add('card', cents, name, { date: `2027-03-0${9 - index}` }),
      ),
  });
  const { items } = (await me.snapshot()).inbox;
  const idOf = (name: string) => items.find(({ merchant }) => merchant === name)?.id;
  const remind = (name: string, terms: object) =>
    me.call('POST', `/transactions/${idOf(name)}/reminder`, { dueDate: '2027-03-17', ...terms });
  async function deposit(cents: number, from: string, pending = false) {
    const entry = pine.add('checking', cents, from, { pending });
    await world.sync(pine);
    return entry;
  }
  return { me, pine, idOf, remind, deposit };
}

const toReview = ({ inbox }: Snapshot) =>
  inbox.items.map(({ merchant, note }) => merchant[0] + (note ? ` (${note})` : '')).join('');

const owed = ({ reminders }: Snapshot) =>
  reminders
    .map(
      ({ transaction, remainingCents, dueDate }) =>
        `${transaction.merchant} ${remainingCents / 100} on ${dueDate.slice(8)}`,
    )
    .sort()
    .join(', ');

const transfers = async (_: Snapshot, me: TestMember) =>
  `${(await me.call('GET', '/transactions')).items.filter(({ transferId }) => transferId).length} sides`;

export const INBOX: Journey[] = [
  {
    name: 'transactions are reviewed one by one, several and all at once',
    arrange: async (world) => ({ me: (await withCharges(world)).me, path: '/' }),
    look: toReview,
    actions: [
      { tap: /^Inbox/, role: 'tab' },
      { tap: 'Hide this tip', shows: '4 to review' },
      { tap: 'Review all', sends: ['PUT /review-batches/:id'], shows: '4 transactions reviewed', leaves: '' },
      undo({ sends: ['DELETE /review-batches/:id'], shows: 'Undone', leaves: 'ABCD' }),
      { tap: /^Airport/, shows: '1 of 4' },
      { tap: 'Mark reviewed', sends: REVIEW, shows: 'Airport reviewed', leaves: 'BCD' },
      undo({ sends: REVIEW, shows: '1 of 4', leaves: 'ABCD' }),
      { tap: 'Next transaction', shows: '2 of 4' },
      { tap: 'Back', type: { Note: 'Rye' }, sends: ['PATCH /transactions/:id'], leaves: 'AB (Rye)CD' },
      { tap: 'Select' },
      { tap: /^Bakery/, role: 'checkbox' },
      { tap: 'Select all', shows: '4 selected' },
      { tap: /^Diner/, role: 'checkbox' },
      { tap: 'Mark 3 reviewed', sends: REVIEW, shows: '3 transactions reviewed', leaves: 'D' },
      { tap: 'Reviewed', role: 'radio' },
      { tap: 'Search', hides: 'Reminders' },
      { tap: /^Cinema/, type: { 'Search by name, note or amount': 'cinema' } },
      { tap: 'Move back to review', sends: REVIEW, shows: 'Cinema moved back', leaves: 'CD' },
    ],
  },
  {
    name: 'what is worth a look is waved through, and a transfer is parted',
    async arrange(world) {
      const { me, pine } = await world.linkedMember();
      pine.add('checking', -200_00, 'Maple Card Payment', { category: 'cardPayment' });
      pine.add('card', 200_00, 'Payment Thank You', { category: 'cardPayment' });
      for (const name of ['Harbor Inn', 'Harbor Inn', 'Heron Air', 'Heron Air']) pine.add('card', -84_00, name);
      await world.sync(pine);
      return { me, path: '/app/inbox' };
    },
    look: async (snapshot, me) =>
      `${snapshot.inbox.worthALookCount} to look at, ${snapshot.reminders.length} awaited, ${await transfers(snapshot, me)}`,
    actions: [
      { tap: 'Wait for a refund: Heron Air' },
      { tap: 'Set reminder', sends: [SET], shows: /^Reminder set/, leaves: '2 to look at, 1 awaited, 2 sides' },
      { tap: /^That’s fine/, sends: REVIEW, shows: 'Heron Air reviewed', leaves: '1 to look at, 1 awaited, 2 sides' },
      { tap: /→/ },
      {
        tap: /^This isn’t a transfer/,
        sends: ['PUT /transactions/:id/not-transfers/:otherId'],
        shows: 'They’re two transactions now',
        leaves: '1 to look at, 1 awaited, 0 sides',
      },
      undo({
        sends: ['DELETE /transactions/:id/not-transfers/:otherId'],
        shows: 'This isn’t a transfer',
        leaves: '1 to look at, 1 awaited, 2 sides',
      }),
    ],
  },
  {
    name: 'reminders are snoozed, repaid and done, while the next card slides into their place',
    async arrange(world) {
      const { me, remind } = await withCharges(world);
      for (const name of ['Airport', 'Bakery']) await remind(name, { fromWhom: 'Sam' });
      return { me, path: REMINDERS };
    },
    look: owed,
    actions: [
      {
        tap: 'Done',
        in: 'Reminder for Bakery',
        sends: CHANGE,
        shows: 'Bakery marked done',
        leaves: 'Airport 90 on 17',
      },
      undo({ sends: CHANGE, leaves: 'Airport 90 on 17, Bakery 60 on 17' }),
      {
        tap: 'Snooze',
        in: 'Reminder for Bakery',
        sends: CHANGE,
        shows: /^Snoozed until/,
        leaves: 'Airport 90 on 17, Bakery 60 on 24',
      },
      { tap: 'Done', in: 'Reminder for Airport', sends: CHANGE, leaves: 'Bakery 60 on 24' },
      { tap: 'Got some back' },
      {
        tap: 'Count it',
        type: { Amount: '12,50' },
        sends: REPAY,
        shows: /^\$12\.50 back\./,
        leaves: 'Bakery 47.5 on 24',
      },
      { tap: /repayments$/ },
      {
        tap: 'Undo the $12.50 repayment',
        sends: UNREPAY,
        shows: '$12.50 is no longer counted',
        leaves: 'Bakery 60 on 24',
      },
      { tap: 'Share', shows: /^Message copied/ },
      { tap: 'Edit' },
      { tap: 'Half', shows: 'All' },
      { tap: 'Save reminder', sends: CHANGE, shows: 'Reminder saved', leaves: 'Bakery 30 on 24' },
      { tap: 'Show done reminders' },
      { tap: 'Reopen', sends: CHANGE, shows: /reopened$/, leaves: 'Airport 90 on 17, Bakery 30 on 24' },
    ],
  },
  {
    name: 'a charge is split and a share paid, and several charges get reminders at once',
    arrange: async (world) => ({ me: (await withCharges(world)).me, path: '/app/inbox' }),
    look: owed,
    actions: [
      { tap: /^Airport/ },
      { tap: 'Remind me to get reimbursed' },
      { tap: 'Split', role: 'radio' },
      { tap: 'Add', type: { 'Add a name': 'Sam, Jo, Lee' }, shows: 'Evenly, four ways' },
      { tap: 'Remove Sam', shows: 'Evenly, three ways' },
      { tap: 'Type amounts', shows: 'By amount' },
      { tap: 'Remind me about $60.00', sends: [SET], shows: /^Reminder set/, leaves: 'Airport 60 on 17' },
      { tap: 'Paid', sends: REPAY, shows: 'Jo has paid', leaves: 'Airport 30 on 17' },
      { tap: 'Paid', sends: [...REPAY, ...CHANGE], shows: /^Everyone has paid/, leaves: '' },
      { tap: 'Back' },
      { tap: 'Select' },
      { tap: /^Cinema/, role: 'checkbox' },
      { tap: /^Diner/, role: 'checkbox' },
      { tap: 'Remind me' },
      {
        tap: 'Remind me about $42.00',
        sends: [SET, SET],
        shows: /^2 reminders set/,
        leaves: 'Cinema 24 on 17, Diner 18 on 17',
      },
    ],
  },
  {
    name: 'Home’s questions about deposits are answered one at a time',
    async arrange(world) {
      const { me, pine, remind, deposit } = await withCharges(world);
      const diner = await remind('Diner', { fromWhom: 'Jo' });
      const takenBack = await deposit(18_00, 'Zelle from Jo', true);
      await me.call('POST', `/deposits/${(await me.snapshot()).inbox.items[0]?.id}/settle`, {
        reminderIds: [diner.id],
      });
      pine.remove(takenBack);
      for (const name of ['Airport', 'Bakery']) await remind(name, { fromWhom: 'Work' });
      await deposit(150_00, 'ACME CORP EXPENSE REIMB');
      return { me, path: '/' };
    },
    look: owed,
    actions: [
      {
        tap: 'Yes, reopen',
        sends: CHANGE,
        shows: /reopened$/,
        leaves: 'Airport 90 on 17, Bakery 60 on 17, Diner 18 on 17',
      },
      {
        tap: 'Yes, settle them',
        sends: ['POST /deposits/:id/settle'],
        shows: /^\$150\.00 back\./,
        leaves: 'Diner 18 on 17',
      },
      undo({ sends: ['POST /deposits/:id/unsettle'], leaves: 'Airport 90 on 17, Bakery 60 on 17, Diner 18 on 17' }),
    ],
  },
  {
    name: 'a deposit is turned down, counted, and tied by hand',
    async arrange(world) {
      const { me, remind, deposit } = await withCharges(world);
      await remind('Bakery', { fromWhom: 'Sam' });
      await remind('Cinema', { fromWhom: 'Jo' });
      await deposit(24_00, 'Zelle from Jo');
      await deposit(60_00, 'Zelle from Sam');
      return { me, path: '/app/inbox' };
    },
    look: owed,
    actions: [
      { tap: 'Reminders', role: 'radio' },
      {
        tap: 'No',
        in: 'Was this from Sam?',
        sends: ['PUT /reminders/:id/declined/:transactionId'],
        shows: 'We won’t ask that again',
      },
      { tap: 'Yes, count it', sends: REPAY, shows: /^\$24\.00 back\./, leaves: 'Bakery 60 on 17, Cinema 0 on 17' },
      { tap: 'To review', role: 'radio' },
      { tap: /^Zelle from Sam/ },
      { tap: 'This paid me back' },
      { tap: /^Bakery/, role: 'checkbox' },
      {
        tap: 'Count $60.00',
        sends: ['POST /deposits/:id/settle'],
        shows: /^\$60\.00 back\./,
        leaves: 'Cinema 0 on 17',
      },
    ],
  },
];
