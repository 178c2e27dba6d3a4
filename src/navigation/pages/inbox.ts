import type { Pages } from './page';

export type TransactionRoutes = {
  /** With `walk`, reviewing it goes on to the next one to review. */
  TransactionDetail: { id: string; walk?: boolean };
};

export const TRANSACTION_PAGES: Pages<TransactionRoutes> = {
  TransactionDetail: {
    title: 'Transaction',
    address: { path: 'transactions/:id', parse: { walk: (text: string) => text === 'true' } },
  },
};
