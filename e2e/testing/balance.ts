import type { Page } from 'playwright-core';
import type { BillFields } from '../../core/bills/api';
import type { TestMember } from '../../server/testing/client';
import { see } from './browser';

export const balanceCard = (page: Page) => page.getByRole('region', { name: 'Smart balance' });

const reads = (page: Page, testId: string, amount: string) =>
  page
    .getByTestId(testId)
    .and(page.getByText(amount, { exact: true }))
    .waitFor();

export const homeShows = (page: Page, amount: string) => reads(page, 'smart-balance', amount);
export const previewShows = (page: Page, amount: string) => reads(page, 'preview-balance', amount);
export const totalDueIs = (page: Page, amount: string) => see(page.getByRole('region', { name: 'Total due' }), amount);

/** Paid from the member's checking account, if there is one. */
export async function addBill(
  me: TestMember,
  name: string,
  amountCents: number,
  dueDay: number,
  more: Partial<BillFields> = {},
) {
  const accountId = (await me.snapshot()).accounts.find(({ type }) => type === 'checking')?.id;
  return me.call('POST', '/bills', { name, amountCents, dueDay, accountId, ...more });
}
