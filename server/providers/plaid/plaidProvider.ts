import { setImmediate as nextTurn } from 'node:timers/promises';
import { CountryCode, type LinkTokenCreateRequest, Products } from 'plaid';
import { LINK_RETURN_ADDRESS } from '../../../core/accounts/api';
import { type BankChange, type BankChanges, type BankProvider, BankTrouble, type LinkOpening } from '../bankProvider';
import { type CallLimits, createPlaidCall, type PlaidAccess, type PlaidCall } from './client';
import { type ChangePage, readAccounts, readChangePage, readItem, readText, readToken, readVisit } from './replies';
import { unreadableReply } from './troubles';
import { createWebhookReader } from './webhooks';

interface PlaidSetup extends PlaidAccess {
  webhookUrl: string;
}

const IN_THE_US = { country_codes: [CountryCode.Us] };
/** The most that Plaid gives. It cannot be raised for a connection later, and bills are found from it. */
const HISTORY_DAYS = 730;
const BANK_LOOKUP_MS = 3_000;
const PAGE_ROWS = 500;
const MOST_PAGES = 5_000;
const PASS_ATTEMPTS = 3;
const UNNAMED_BANK = 'Your bank';

export function createPlaidProvider(setup: PlaidSetup): BankProvider {
  const call = createPlaidCall(setup);

  /** Null when Plaid does not say. */
  const aboutBank = (bankId: string, limits: CallLimits): Promise<{ name: string | null; oauth: boolean } | null> =>
    call(
      (api, options) => api.institutionsGetById({ institution_id: bankId, ...IN_THE_US }, options),
      ({ institution }) => ({ name: readText(institution.name), oauth: institution.oauth }),
      limits,
    ).catch(() => null);

  return {
    name: 'plaid',

    async searchBanks(query) {
      if (!query) return [];
      return call(
        (api, options) => api.institutionsSearch({ query, products: [Products.Transactions], ...IN_THE_US }, options),
        ({ institutions }) =>
          institutions.map((bank) => ({
            id: readToken(bank.institution_id),
            name: readText(bank.name) ?? UNNAMED_BANK,
          })),
      );
    },

    async startLink(opening) {
      const [page, bank] = await Promise.all([
        call(
          (api, options) => api.linkTokenCreate(linkRequest(setup, opening), options),
          (reply) => ({ linkToken: readToken(reply.link_token), url: readToken(reply.hosted_link_url) }),
        ),
        opening.bankId ? aboutBank(opening.bankId, { timeoutMs: BANK_LOOKUP_MS }) : null,
      ]);
      return { ...page, needsBrowser: bank?.oauth !== false };
    },

    readLink: (linkToken) => call((api, options) => api.linkTokenGet({ link_token: linkToken }, options), readVisit),

    exchange: (publicToken) =>
      call(
        (api, options) => api.itemPublicTokenExchange({ public_token: publicToken }, options),
        (reply) => ({ accessToken: readToken(reply.access_token), itemId: readToken(reply.item_id) }),
      ),

    async describe(accessToken, signal) {
      const item = await call((api, options) => api.itemGet({ access_token: accessToken }, options), readItem, {
        signal,
      });
      const bankName = item.bankName ?? (item.bankId && (await aboutBank(item.bankId, { signal }))?.name);
      return { ...item, bankName: bankName ?? UNNAMED_BANK };
    },

    listAccounts: (accessToken, signal) =>
      call((api, options) => api.accountsGet({ access_token: accessToken }, options), readAccounts, { signal }),

    async readChanges(accessToken, cursor, signal) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await readPass(call, accessToken, cursor, signal);
        } catch (error) {
          const moved = error instanceof BankTrouble && error.code === 'TRANSACTIONS_SYNC_MUTATION_DURING_PAGINATION';
          if (!moved || attempt === PASS_ATTEMPTS) throw error;
        }
      }
    },

    revoke: (accessToken) =>
      call(
        (api, options) => api.itemRemove({ access_token: accessToken }, options),
        (reply) => void readToken(reply.request_id),
      ),

    readWebhook: createWebhookReader(call),
  };
}

function linkRequest(setup: PlaidSetup, { memberId, accessToken, onPhone }: LinkOpening): LinkTokenCreateRequest {
  // Plaid refuses `is_mobile_app` without both addresses.
  const backToPhone = { is_mobile_app: true, completion_redirect_uri: LINK_RETURN_ADDRESS };
  return {
    client_name: 'Mindful Budgeting',
    language: 'en',
    ...IN_THE_US,
    user: { client_user_id: memberId },
    webhook: setup.webhookUrl,
    ...(accessToken
      ? { access_token: accessToken, update: { account_selection_enabled: true } }
      : { products: [Products.Transactions], transactions: { days_requested: HISTORY_DAYS } }),
    ...(setup.redirectUri && { redirect_uri: setup.redirectUri }),
    hosted_link: setup.redirectUri && onPhone ? backToPhone : {},
  };
}

/** A cursor from the middle of a pass is worthless once the pass fails, so only the last one is given out. */
async function readPass(
  call: PlaidCall,
  accessToken: string,
  start: string | null,
  signal?: AbortSignal,
): Promise<BankChanges> {
  const ask = (cursor: string | null): Promise<ChangePage> => {
    const request = { access_token: accessToken, count: PAGE_ROWS, ...(cursor && { cursor }) };
    return call((api, options) => api.transactionsSync(request, options), readChangePage, { signal });
  };
  const pages: BankChange[][] = [];
  let cursor = start;
  let page = await ask(cursor);
  while (page.more) {
    if (!page.cursor || page.cursor === cursor || pages.length === MOST_PAGES) throw unreadableReply();
    cursor = page.cursor;
    const [next, rows] = await Promise.all([ask(cursor), nextTurn().then(page.readRows)]);
    pages.push(rows);
    page = next;
  }
  const changes = ([] as BankChange[]).concat(...pages, page.readRows());
  return { changes, cursor: page.cursor ?? cursor, historyComplete: page.historyComplete };
}
