import type { Pages } from './page';

export type StatementRoutes = {
  ImportStatement: { accountId?: string } | undefined;
  KeptAccount: { accountId: string };
  NewKeptAccount: undefined;
};

export const STATEMENT_PAGES: Pages<StatementRoutes> = {
  ImportStatement: { title: 'Add from a file', address: 'import', rises: true },
  KeptAccount: { title: 'Account kept by hand', address: 'kept/:accountId' },
  NewKeptAccount: { title: 'Add an account', address: 'keep', rises: true },
};
