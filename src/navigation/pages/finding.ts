import type { Pages } from './page';

export type FindingRoutes = {
  /** After a link or an import it leaves by itself if nothing is found. */
  FoundBills: { afterHistory?: boolean } | undefined;
};

export const FINDING_PAGES: Pages<FindingRoutes> = {
  FoundBills: { title: 'Found bills', address: 'found', rises: true },
};
