import type { Pages } from './page';

export type TransactionRoutes = {
  /** With `oneByOne`, reviewing it goes on to the next one to review. */
  TransactionDetail: { id: string; oneByOne?: boolean };
  /** The month's charges from the merchant of one transaction. */
  Visits: { id: string };
  AccountActivity: { accountId: string };
};

export const TRANSACTION_PAGES: Pages<TransactionRoutes> = {
  TransactionDetail: {
    title: 'Transaction',
    address: { path: 'transactions/:id', parse: { oneByOne: (text: string) => text === 'true' } },
  },
  Visits: { title: 'Visits', address: 'transactions/:id/visits' },
  AccountActivity: { title: 'Account activity', address: 'accounts/:accountId/activity' },
};
