import { object } from 'yup';
import { choiceOf, flag, id } from '../fields';
import { ACCOUNT_TYPES } from './api';

export const linkSchema = object({ institutionId: id.nullable(), bankId: id.nullable() });

export const accountChangeSchema = object({
  includedInSmartBalance: flag,
  type: choiceOf(ACCOUNT_TYPES),
  alertsMuted: flag,
});
