import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EVERYDAY_ACCOUNTS } from '../server/testing/scriptedBank';
import { addBill, balanceCard, homeShows, previewShows } from './testing/balance';
import { checkAccess, cutOffApi, see, seeNo, shown, tap, worldFor } from './testing/browser';

const ANY_AMOUNT = /\$\d/;
const SAVINGS = { name: 'Rainy Day', type: 'savings', balanceCents: 5000_00 } as const;

test('check 1, empty start: Home asks for an account and shows no number', async (t) => {
  const world = await worldFor(t);
  const page = await world.open(await world.newMember());
  await see(page, 'Link an account to see your balance.');
  assert.equal(await shown(page, ANY_AMOUNT).count(), 0);
  await checkAccess(page);
});

test('check 2, basic formula: 1,200 in checking and 300 owed, with bills off, shows 900', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  await addBill(me, 'Phone', 100_00, 20);
  const page = await world.open(me);
  await tap(page, /^In checking \$1,200.00. Owed on cards −\$300.00/);
  await tap(page, /^Subtract upcoming bills/, 'switch');
  await tap(page, 'Save');
  await homeShows(page, '$900.00');
  await see(page, 'This is what’s there before bills.');
});

test('check 3, bills in the window: a bill of 100 later this month makes it 800', async (t) => {
  const world = await worldFor(t);
  const page = await world.open((await world.linkedMember()).me);
  await homeShows(page, '$900.00');
  await tap(page, /Add your bills/);
  await page.getByLabel('Name').fill('Phone');
  await page.getByLabel('Amount', { exact: true }).fill('100');
  await page.getByLabel('Due day').fill('20');
  await tap(page, 'Add bill');
  await tap(page, 'Formula');
  await tap(page, 'Rest of month', 'radio');
  await tap(page, 'Save');

  await homeShows(page, '$800.00');
  await see(page, 'Bills, rest of month');
  await see(page, '$38.09 a day through Mar 31, before later bills.');
  await page
    .getByRole('img', { name: 'From $900.00 now to $800.00 on Mar 31. Mar 20: Phone, −$100.00. $800.00 left.' })
    .waitFor();
  await checkAccess(page);
  await tap(page, 'List');
  await see(page, '$800.00 left');
});

test('check 4, savings stay out: their switch is disabled and the number is unchanged', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember({ accounts: { ...EVERYDAY_ACCOUNTS, savings: SAVINGS } });
  const page = await world.open(me);
  await homeShows(page, '$900.00');
  await tap(page, 'Adjust the formula');
  const savings = page.getByRole('switch', {
    name: 'Rainy Day, Savings always stay out',
    disabled: true,
    checked: false,
  });
  await savings.click({ force: true });
  await savings.waitFor();
  await previewShows(page, '$900.00');
  await checkAccess(page);
});

test('a negative balance is in the colour of any other text, with a kind line', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  await addBill(me, 'Rent', 964_40, 25);
  const page = await world.open(me, { colorScheme: 'dark' });
  await homeShows(page, '−$64.40');
  await see(page, 'Things are tight. Looking is a good first step.');
  const colourOf = (text: string) => shown(balanceCard(page), text).evaluate((node) => getComputedStyle(node).color);
  assert.equal(await colourOf('−$64.40'), await colourOf('$1,200.00'));
  await checkAccess(page);
});

test('old data says when it is from, and an expired login still counts and offers to reconnect', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember();
  const page = await world.open(me);
  await homeShows(page, '$900.00');
  await seeNo(page, /^Last updated/);

  pine.trouble = 'loginExpired';
  await world.travel('2027-03-11T20:00:00Z');
  await tap(page, 'Refresh');
  await see(page, 'Last updated Mar 10 at 10:00 AM');
  await see(page, 'This is from a while ago, so it may have moved.');
  await see(page, 'Pine Bank needs you to sign in again');
  await homeShows(page, '$900.00');
  await checkAccess(page);
  await tap(page, 'Reconnect');
  await page.waitForURL(`**/link?institutionId=${(await me.snapshot()).institutions[0]?.id}`);
});

test('a failure or a missing balance never shows an invented number', async (t) => {
  const world = await worldFor(t);
  const { me, pine } = await world.linkedMember({
    accounts: {
      checking: { ...EVERYDAY_ACCOUNTS.checking, balanceCents: null },
      card: { ...EVERYDAY_ACCOUNTS.card, balanceCents: null },
    },
  });
  world.faults.fail('GET /snapshot');
  const page = await world.open(me);
  await see(page, 'That didn’t load.');
  assert.equal(await shown(page, ANY_AMOUNT).count(), 0);

  world.faults.clear();
  await see(page, 'Your balance is on its way.');
  assert.equal(await shown(page, ANY_AMOUNT).count(), 0);
  await checkAccess(page);

  pine.accounts.checking!.balanceCents = 50_00;
  await tap(page, 'Refresh');
  await homeShows(page, '$50.00');
  await see(page, 'Not known yet');
  await see(page, 'We don’t have a balance for Maple Card yet, so it isn’t in this number.');
});

test('offline on a later day, the stored snapshot gives that day’s number', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  await me.call('PUT', '/settings', { billWindow: 'restOfMonth' });
  await addBill(me, 'Rent', 800_00, 12);
  const page = await world.open(me);
  await homeShows(page, '$100.00');

  await cutOffApi(page);
  await world.travel('2027-03-13T18:00:00Z');
  await page.reload();
  await see(page, 'You’re offline');
  await homeShows(page, '$900.00');
  await see(page, 'Rent, $800.00, may have left since the last update. $100.00 after it.');
  await seeNo(page, /covered/);

  await tap(page, 'Adjust the formula');
  await tap(page, /^Count bills until they’re paid/, 'switch');
  await previewShows(page, '$100.00');
  await page.getByRole('button', { name: 'Save', disabled: true }).waitFor();
});

test('Formula previews each choice, keeps them through a mistake or a failure, and asks before losing them', async (t) => {
  const world = await worldFor(t);
  const { me } = await world.linkedMember();
  await addBill(me, 'Phone', 100_00, 20);
  await addBill(me, 'Gym', 30_00, 15);
  const page = await world.open(me);
  await tap(page, 'Adjust the formula');
  await tap(page, /^Maple Card/, 'switch');
  await previewShows(page, '$1,070.00');
  await tap(page, /^Gym/, 'switch');
  await previewShows(page, '$1,100.00');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');

  await tap(page, 'Until payday', 'radio');
  await page.getByLabel('Cushion').fill('12abc');
  await tap(page, 'Save');
  await see(page, 'Choose a payday.');
  await see(page, 'Enter an amount like 12.50.');
  assert.equal(await page.getByLabel('Cushion').inputValue(), '12abc');
  await checkAccess(page);
  await page.getByLabel('Cushion').fill('1,000.5');
  await page.getByLabel('Payday', { exact: true }).fill('2027-03-05');
  await previewShows(page, '$199.50');
  await tap(page, 'Every month', 'radio');
  await previewShows(page, '$99.50');

  world.faults.fail('PUT /settings');
  await tap(page, 'Save');
  await see(page, /went wrong/);
  assert.equal((await me.snapshot()).smartBalance?.totalCents, 770_00);
  world.faults.clear();
  await tap(page, 'Save');
  await homeShows(page, '$99.50');

  await tap(page, 'Adjust the formula');
  await tap(page, /^Everyday Checking/, 'switch');
  await see(page, 'No number');
  await tap(page, 'Close');
  await tap(page, 'Leave');
  await homeShows(page, '$99.50');

  await tap(page, 'Adjust the formula');
  await tap(page, /^Everyday Checking/, 'switch');
  await tap(page, 'Save');
  await see(page, 'No account is counted yet.');
});

test('the empty state, and the age of a balance that is kept by hand, each open the file picker', async (t) => {
  const world = await worldFor(t);
  const me = await world.newMember();
  const page = await world.open(me);
  const picks = (name: string | RegExp) => Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await picks('Use a file from your bank');
  await me.call('POST', '/accounts', { name: 'Town Checking', type: 'checking', balanceCents: 900_00 });
  await world.travel('2027-03-14T18:00:00Z');
  await page.goto('/');
  await homeShows(page, '$900.00');
  await checkAccess(page);
  await picks(/^Last updated Mar 10.*Add a file$/);
});
