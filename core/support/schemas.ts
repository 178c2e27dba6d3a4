import { type InferType, object } from 'yup';
import { choiceOf, filledText, id, NOT_AN_ID, textUpTo } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { SUPPORT_CATEGORIES, THREAD_STATUSES } from './api';

export const supportReplySchema = object({
  id,
  text: filledText(LIMITS_OF_USE.supportTextLength, 'Write a few words.'),
});
export type SupportReply = InferType<typeof supportReplySchema>;

export const threadSchema = supportReplySchema.shape({
  category: choiceOf(SUPPORT_CATEGORIES).required('Choose what this is about.'),
  institutionName: textUpTo(LIMITS_OF_USE.institutionNameLength).nullable(),
});
export type ThreadRequest = InferType<typeof threadSchema>;

export const threadChangeSchema = object({
  status: choiceOf(['resolved'] as const).required('Choose a status.'),
  seenMessageId: id,
});

export const threadReadSchema = object({ seenMessageId: id.required(NOT_AN_ID) });

export const threadQuerySchema = object({
  cursor: textUpTo(64).matches(/^(\d{1,15}\.)?\w+$/, {
    message: 'That page isn’t one we can find.',
    excludeEmptyString: true,
  }),
  status: choiceOf([...THREAD_STATUSES, ''] as const),
  email: textUpTo(LIMITS_OF_USE.emailLength),
});
export type ThreadQuery = InferType<typeof threadQuerySchema>;
