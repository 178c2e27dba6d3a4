import { SUPPORT_CATEGORIES, type SupportCategory } from '../../../core/support/api';
import { oneOf, type Pages } from './page';

export type SupportRoutes = {
  NewThread: { category?: SupportCategory; institutionName?: string } | undefined;
};

export const SUPPORT_PAGES: Pages<SupportRoutes> = {
  NewThread: {
    title: 'New message',
    address: { path: 'message', parse: { category: oneOf(SUPPORT_CATEGORIES) } },
    rises: true,
  },
};
