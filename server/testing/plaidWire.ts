// Scripted banks as Plaid's typings spell them.
import type { AccountType } from '../../core/accounts/api';
import type { BankAccount, BankTransaction, LinkVisit, Trouble } from '../providers/bankProvider';

const KINDS: Record<AccountType, [type: string, subtype: string]> = {
  checking: ['depository', 'checking'],
  savings: ['depository', 'savings'],
  creditCard: ['credit', 'credit card'],
  investment: ['investment', 'brokerage'],
  other: ['other', 'other'],
};

export const CODE_FOR: Record<Trouble, string> = {
  hiccup: 'INTERNAL_SERVER_ERROR',
  outage: 'INSTITUTION_DOWN',
  loginExpired: 'ITEM_LOGIN_REQUIRED',
  unsupported: 'ITEM_NOT_SUPPORTED',
  gone: 'ITEM_NOT_FOUND',
  misconfigured: 'INVALID_API_KEYS',
};

const dollars = (cents: number | null) => (cents === null ? null : cents / 100);

export const wireError = (code: string) => ({
  error_type: 'ITEM_ERROR',
  error_code: code,
  error_message: code,
  display_message: null,
});

export function wireAccount({ id, name, mask, type, currency, currentCents, availableCents, ...rest }: BankAccount) {
  const balances = {
    current: dollars(currentCents),
    available: dollars(availableCents),
    limit: dollars(rest.overdraftCents || null),
    iso_currency_code: currency,
    unofficial_currency_code: null,
  };
  return { account_id: id, name, official_name: null, mask, type: KINDS[type][0], subtype: KINDS[type][1], balances };
}

// Unused, but real rows carry them, and they are most of what has to be parsed.
const blank = (...fields: string[]) => Object.fromEntries(fields.map((field) => [field, null]));
const LOCATION = blank('address', 'city', 'region', 'postal_code', 'country', 'lat', 'lon', 'store_number');
const PAYMENT_META = blank(
  'by_order_of',
  'payee',
  'payer',
  'payment_method',
  'payment_processor',
  'ppd_id',
  'reason',
  'reference_number',
);

export function wireTransaction(item: BankTransaction) {
  const detailed = item.category === 'cardPayment' ? 'LOAN_PAYMENTS_CREDIT_CARD_PAYMENT' : 'GENERAL_MERCHANDISE_OTHER';
  return {
    account_id: item.accountId,
    account_owner: null,
    amount: -item.amountCents / 100,
    authorized_date: item.date,
    authorized_datetime: null,
    date: item.date,
    datetime: null,
    iso_currency_code: 'USD',
    location: LOCATION,
    merchant_name: item.merchant,
    name: item.bankText ?? item.merchant,
    payment_channel: 'in store',
    payment_meta: PAYMENT_META,
    pending: item.pending,
    pending_transaction_id: item.pendingId,
    personal_finance_category: { detailed },
    transaction_code: null,
    transaction_id: item.id,
    unofficial_currency_code: null,
  };
}

const MOST_DAYS = 730;

/** Whether Plaid's documentation says that it refuses this request, with INVALID_FIELD. */
export const BREAKS_CONTRACT: Record<string, (body: any) => boolean> = {
  '/link/token/create': ({ hosted_link: hosted, user, transactions, products, access_token, ...body }) =>
    [
      !(body.client_name && body.language && body.country_codes?.length && body.webhook && hosted),
      !user?.client_user_id || user.client_user_id.includes('@'),
      Boolean(products?.length) === Boolean(access_token),
      transactions?.days_requested > MOST_DAYS,
      hosted?.is_mobile_app && !(body.redirect_uri && hosted.completion_redirect_uri),
    ].some(Boolean),
  '/transactions/sync': ({ cursor, count }) => cursor === null || count > 500,
  '/institutions/search': ({ query }) => !query,
};

export function wireSessions({ state, publicTokens }: LinkVisit) {
  if (state === 'open') return [];
  const exit = { error: state === 'unavailable' ? wireError(CODE_FOR.outage) : null, metadata: null };
  const results = {
    item_add_results: publicTokens.map((public_token) => ({ public_token, accounts: [], institution: null })),
  };
  const finished_at = new Date(Date.now()).toISOString();
  return [{ link_session_id: 'session', finished_at, results, exit: state === 'finished' ? null : exit }];
}
