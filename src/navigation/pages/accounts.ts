import type { Pages } from './page';

export type AccountRoutes = {
  LinkAccount: { institutionId?: string } | undefined;
  ConfirmAccounts: undefined;
  PracticeBank: { institutionId: string };
};

export const ACCOUNT_PAGES: Pages<AccountRoutes> = {
  LinkAccount: { title: 'Link account', address: 'link', rises: true },
  ConfirmAccounts: { title: 'Confirm your accounts', address: 'new-accounts', rises: true },
  PracticeBank: { title: 'Practice bank', address: 'practice/:institutionId', rises: true },
};
