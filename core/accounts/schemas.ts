import { array, object } from 'yup';
import { centsOrZero, choiceOf, filledText, flag, id, NOT_AN_ID } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { AMOUNT_TOO_LARGE, MAX_AMOUNT_CENTS } from '../money';
import { ACCOUNT_TYPES } from './api';
import { ACCOUNT_LIMITS } from './limits';

const NO_NAME = 'Give the account a name.';

export const accountName = filledText(LIMITS_OF_USE.nameLength, NO_NAME);

/** An overdrawn account's balance is negative. */
export const signedCents = centsOrZero.min(-MAX_AMOUNT_CENTS, AMOUNT_TOO_LARGE);

export const linkSchema = object({
  /** Chosen by the app, so that asking twice opens one page. */
  id,
  /** One of the member's own institutions, to sign in to it again. */
  institutionId: id.nullable(),
  /** A search result, for providers that can open on it. */
  bankId: id.nullable(),
  /** The provider may send the member back to the phone app when they finish. */
  onPhone: flag,
});

export const accountChangeSchema = object({
  includedInSmartBalance: flag,
  type: choiceOf(ACCOUNT_TYPES),
  alertsMuted: flag,
  carriedCents: centsOrZero.nullable(),
  balanceCents: signedCents,
  name: accountName.optional(),
});

export const samenessSchema = object({ same: flag.required('Say whether they are the same.') });

export const confirmationSchema = object({
  ids: array(id.required(NOT_AN_ID)).required('Name the accounts.').max(ACCOUNT_LIMITS.accounts, 'That is too many.'),
});
