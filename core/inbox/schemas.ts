import { array, type InferType, number, object, string } from 'yup';
import { choiceOf, NOT_AN_ID, searchText, textUpTo } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { groupDigits } from '../text';
import { REVIEW_STATES } from './api';
import { INBOX_LIMITS } from './limits';

export const transactionChangeSchema = object({
  state: choiceOf(REVIEW_STATES),
  note: textUpTo(LIMITS_OF_USE.noteLength).nullable(),
  /** The texts of the note that the writer had seen. With it, what another device wrote meanwhile is kept. */
  replaces: array(textUpTo(LIMITS_OF_USE.noteLength).defined())
    .typeError('This should be a list of texts.')
    .max(INBOX_LIMITS.textsReplaced, 'That names too many earlier texts.'),
});
export type TransactionChange = InferType<typeof transactionChangeSchema>;

export const listFilterSchema = object({
  state: choiceOf(REVIEW_STATES),
  q: searchText,
  accountId: textUpTo(LIMITS_OF_USE.searchLength),
});
export type ListFilter = InferType<typeof listFilterSchema>;

export const pageRequestSchema = listFilterSchema.concat(
  object({ cursor: string(), size: choiceOf(['long'] as const) }),
);
export type PageRequest = InferType<typeof pageRequestSchema>;

export const reviewSchema = object({
  // One test over the list: a schema for each id would cost more than the review itself.
  ids: array<object, string>()
    .typeError('This should be a list of ids.')
    .required('Say which transactions to mark.')
    .max(LIMITS_OF_USE.idsPerReview, `Mark at most ${groupDigits(LIMITS_OF_USE.idsPerReview)} at a time.`)
    .test('ids', NOT_AN_ID, (ids) => !ids || ids.every((each) => typeof each === 'string' && !each.includes('\0'))),
  state: choiceOf(REVIEW_STATES).required('Choose toReview or reviewed.'),
});

export const reviewAllSchema = object({
  throughArrival: number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER),
});
