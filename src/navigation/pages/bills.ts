import type { BillDraft } from '../../hooks/bills/typedBill';
import type { Pages } from './page';

export type BillRoutes = {
  BillPage: { billId: string };
  BillEditor: { billId?: string; draft?: BillDraft } | undefined;
};

export const BILL_PAGES: Pages<BillRoutes> = {
  BillPage: { title: 'Bill', address: { path: 'bills/:billId' } },
  BillEditor: {
    title: 'Bill',
    // A draft holds a merchant and an amount, which stay out of the browser's history.
    address: { path: 'bill/:billId?', stringify: { draft: () => '' }, parse: { draft: () => undefined } },
    rises: true,
  },
};
