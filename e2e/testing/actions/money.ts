// Bills, found bills, the formula and Home.
import { billQuestions } from '../../../core/bills/questions';
import { every, monthly } from '../../../core/finding/testing/builders';
import type { Snapshot } from '../../../core/snapshot';
import { addBill } from '../balance';
import { type Journey, undo, type World } from './journey';

const DECIDE = ['PUT /bills/:id/occurrences/:dueDate'];
const SETTINGS = ['PUT /settings'];

async function onAnEarlierDay(world: World, day: string, work: () => Promise<unknown>) {
  const now = new Date(world.now()).toISOString();
  world.moveClock(`${day}T18:00:00Z`);
  await work();
  world.moveClock(now);
}

const bills = (snapshot: Snapshot) =>
  snapshot.bills
    .map(({ name, amountCents, schedule }) => `${name} ${amountCents / 100}${schedule.through ? ' ended' : ''}`)
    .sort()
    .join(', ');

const decisions = ({ bills: all, occurrences }: Snapshot) =>
  occurrences
    .flatMap(({ billId, mark, rejectedIds }) => {
      const word = mark ?? (rejectedIds.length > 0 && 'not that one');
      return word ? `${all.find(({ id }) => id === billId)?.name} ${word}` : [];
    })
    .sort()
    .join(', ');

export const MONEY: Journey[] = [
  {
    name: 'a bill is added, edited and deleted',
    arrange: async (world) => ({ me: await world.newMember(), path: '/' }),
    look: bills,
    actions: [
      { tap: 'Start with your bills' },
      { tap: 'Add a bill' },
      { tap: /^More options/, shows: 'Repeats' },
      { tap: /^The amount varies/, role: 'switch' },
      { tap: 'Close', shows: 'Leave without saving?' },
      { tap: 'Keep editing' },
      {
        tap: 'Add bill',
        type: { Name: 'Rent', Amount: '1,200', 'Due day': '25' },
        sends: ['POST /bills'],
        shows: 'Rent added',
        leaves: 'Rent 1200',
      },
      { tap: /^Rent/ },
      { tap: 'Edit bill' },
      { tap: 'Save', type: { Amount: '1250' }, sends: ['PATCH /bills/:id'], shows: 'Rent saved', leaves: 'Rent 1250' },
      { tap: 'Edit bill' },
      { tap: 'Delete bill' },
      {
        tap: 'Delete',
        sends: ['DELETE /bills/:id'],
        wayBack: [{ tap: 'Delete bill' }],
        shows: 'Rent deleted',
        leaves: '',
      },
      { tap: 'Back', shows: 'Start with your bills' },
    ],
  },
  {
    name: 'waiting bills are paid and skipped, while the next slides into their place',
    async arrange(world) {
      const { me, pine } = await world.linkedMember();
      await onAnEarlierDay(world, '2027-03-01', async () => {
        for (const name of ['Gym', 'Phone', 'Rent', 'Water']) await addBill(me, name, name.length * 10_00, 5);
      });
      pine.add('checking', -900_00, 'Check 1042');
      await world.sync(pine);
      return { me, path: '/' };
    },
    look: decisions,
    actions: [
      { tap: /haven’t left yet/ },
      { tap: 'It’s paid', in: 'Gym, Mar 5', sends: DECIDE, shows: 'Gym is marked paid', leaves: 'Gym paid' },
      undo({ sends: DECIDE, shows: 'Undone', leaves: '' }),
      { tap: /^Skip/, in: 'Phone, Mar 5', sends: DECIDE, shows: /^Phone is skipped/, leaves: 'Phone skipped' },
      { tap: 'Undo', in: 'Phone, Mar 5', sends: DECIDE, shows: 'Phone is no longer skipped', leaves: '' },
      { tap: /^Rent/, in: 'Rent, Mar 5' },
      { tap: /^March/ },
      { tap: /^Choose the payment/ },
      {
        tap: /^Check 1042/,
        sends: DECIDE,
        wayBack: [{ tap: /^March/ }, { tap: /^Choose the payment/ }],
        shows: 'Rent is marked paid',
        leaves: 'Rent paid',
      },
      { tap: /^April/ },
      {
        tap: /^Skip/,
        sends: DECIDE,
        wayBack: [{ tap: /^April/ }],
        shows: /^Rent is skipped/,
        leaves: 'Rent paid, Rent skipped',
      },
    ],
  },
  {
    name: 'Home’s questions about bills are answered one at a time',
    async arrange(world) {
      const { me, pine } = await world.linkedMember();
      await addBill(me, 'Glow Electric', 90_00, 14);
      await addBill(me, 'Wren Mobile', 45_00, 14);
      await onAnEarlierDay(world, '2027-02-20', async () => {
        await addBill(me, 'Gym', 30_00, 26);
        await addBill(me, 'Paper', 12_00, 26);
      });
      pine.add('checking', -96_40, 'Glow Electric Co');
      pine.add('checking', -48_00, 'Wren Mobile Inc');
      await world.sync(pine);
      return { me, path: '/' };
    },
    look: (snapshot) => [decisions(snapshot), ...(bills(snapshot).match(/\w+ \d+ ended/g) ?? [])].join('; '),
    actions: [
      {
        tap: 'No',
        in: 'Was this Glow Electric?',
        sends: DECIDE,
        shows: /won’t count as paying Glow/,
        leaves: 'Glow Electric not that one',
      },
      undo({ sends: DECIDE, shows: 'Was this Glow Electric?', leaves: '' }),
      { tap: 'Yes, it’s paid', sends: DECIDE, shows: 'Glow Electric is marked paid', leaves: 'Glow Electric paid' },
      { tap: /more to check/, shows: 'Was Gym paid?' },
      { tap: 'Not yet', sends: DECIDE, shows: 'We’ll keep waiting for Gym' },
      { tap: /more to check/, shows: 'Was Paper paid?' },
      { tap: 'It has stopped', sends: DECIDE, shows: 'Paper has ended', leaves: 'Glow Electric paid; Paper 12 ended' },
      undo({ sends: ['PATCH /bills/:id'], shows: 'Undone', leaves: 'Glow Electric paid' }),
    ],
  },
  {
    name: 'Home’s questions about a part payment, a returned one and a price are answered',
    async arrange(world) {
      const usual = { 'Cedar Rent': 800_00, 'Fern Gym': 200_00, 'Wren Mobile': 45_00 };
      const { me, pine } = await world.linkedMember({
        history: (bank) =>
          Object.entries(usual).forEach(([name, cents]) =>
            bank.add('checking', -cents, name, { date: '2027-02-10', past: true }),
          ),
      });
      for (const { id: transactionId, merchant } of (await me.call('GET', '/transactions')).items) {
        await addBill(me, merchant, usual[merchant], 10, { transactionId } as object);
      }
      pine.add('checking', -400_00, 'Cedar Rent');
      pine.add('checking', -200_00, 'Fern Gym');
      pine.add('checking', -80_00, 'Wren Mobile');
      await world.sync(pine);
      pine.add('checking', 200_00, 'Returned Item Fern Gym');
      await world.sync(pine);
      return { me, path: '/' };
    },
    look: (snapshot) =>
      billQuestions(snapshot, snapshot.today)
        .map(({ kind }) => kind)
        .sort()
        .join(' '),
    actions: [
      {
        tap: 'More to pay',
        sends: DECIDE,
        shows: 'The rest of Cedar Rent stays set aside',
        leaves: 'priceJump returned',
      },
      { tap: 'Got it', sends: DECIDE, shows: /^We’ll watch for the next payment/, leaves: 'priceJump' },
      { tap: 'Only this once', sends: DECIDE, shows: 'Wren Mobile stays at $45.00', leaves: '' },
    ],
  },
  {
    name: 'found bills are changed and accepted',
    async arrange(world) {
      const { me } = await world.linkedMember({
        history(pine) {
          const repeat = (cents: number, merchant: string, dates: string[]) =>
            dates.forEach((date) => pine.add('checking', cents, merchant, { date, past: true }));
          repeat(-45_00, 'Wren Mobile', monthly('20'));
          repeat(-15_49, 'Reel Stream', monthly('22'));
          repeat(1290_10, 'Alder Payroll', every(14, 4, '2027-03-05'));
        },
      });
      return { me, path: '/' };
    },
    look: (snapshot) => `${bills(snapshot)}; ${snapshot.offers.bills.length} offered`,
    actions: [
      { tap: /^We found 2 bills/ },
      { tap: 'Not now' },
      { tap: /^We found 2 bills/ },
      { tap: 'Reel Stream', role: 'checkbox' },
      { tap: /^Wren Mobile \$/ },
      { tap: 'Keep it', type: { Amount: '50' }, hides: 'The payments behind it' },
      {
        tap: 'These look right',
        sends: ['POST /bills/suggestions/dismiss', 'POST /bills/suggestions/accept'],
        shows: '1 bill and your pay added',
        leaves: 'Wren Mobile 50; 0 offered',
      },
    ],
  },
  {
    name: 'Home’s questions about pay and cards are answered, and the formula is saved',
    async arrange(world) {
      const { me, pine } = await world.linkedMember();
      const payday = { date: '2027-03-05', every: 'twoWeeks', amountCents: 1000_00 };
      await onAnEarlierDay(world, '2027-03-01', () => me.call('PUT', '/settings', { payday }));
      pine.add('card', -6_00, 'Interest Charge');
      pine.add('checking', 600_00, 'Alder Payroll', { date: '2027-03-05', category: 'pay' });
      await world.sync(pine);
      return { me, path: '/' };
    },
    look: ({ settings, bills: all }) =>
      `pay ${settings.payday?.amountCents}, cushion ${settings.cushionCents}, ${all.length} bills`,
    actions: [
      {
        tap: 'Use $600.00',
        sends: SETTINGS,
        shows: 'Are you paying Maple Card down?',
        leaves: 'pay 60000, cushion 0, 0 bills',
      },
      {
        tap: 'I pay it in full',
        sends: ['DELETE /accounts/:id/pay-down-offer'],
        hides: 'Are you paying Maple Card down?',
      },
      { tap: 'Refresh', sends: ['POST /institutions/refresh'] },
      { tap: 'List', shows: 'Hide list' },
      { tap: 'Adjust the formula' },
      { tap: /^Count bills until/, role: 'switch' },
      { tap: 'Rest of month', role: 'radio' },
      { tap: 'I’m paying it down', role: 'radio' },
      {
        tap: 'Save',
        type: { Cushion: '50', 'Monthly payment': '120', 'Due day': '20' },
        sends: SETTINGS,
        shows: 'Formula saved',
        leaves: 'pay 60000, cushion 5000, 1 bills',
      },
    ],
  },
];
