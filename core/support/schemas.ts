import { object } from 'yup';
import { choiceOf, filledText, textUpTo } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { SUPPORT_CATEGORIES } from './api';

export const supportReplySchema = object({ text: filledText(LIMITS_OF_USE.supportTextLength, 'Write a few words.') });

export const threadSchema = supportReplySchema.shape({
  category: choiceOf(SUPPORT_CATEGORIES).required('Choose what this is about.'),
  institutionName: textUpTo(LIMITS_OF_USE.institutionNameLength).nullable(),
});

export const threadChangeSchema = object({ status: choiceOf(['resolved'] as const).required('Choose a status.') });
