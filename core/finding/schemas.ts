import { array, type InferType, object } from 'yup';
import { billFields } from '../bills/schemas';
import { id, NOT_AN_ID } from '../fields';
import { FINDING_LIMITS } from './limits';

const SAY_WHICH = 'Say which suggestions you mean.';
const TOO_MANY = 'That is more suggestions than we make.';

const ids = array(id.required(NOT_AN_ID)).typeError(SAY_WHICH).required(SAY_WHICH).max(FINDING_LIMITS.found, TOO_MANY);

const offerChangeSchema = object({
  id: id.required(NOT_AN_ID),
  name: billFields.name.optional(),
  amountCents: billFields.amountCents.optional(),
});

export const dismissalSchema = object({ ids });

export const acceptanceSchema = object({
  ids,
  changes: array(offerChangeSchema.required()).typeError(SAY_WHICH).max(FINDING_LIMITS.found, TOO_MANY),
});
export type Acceptance = InferType<typeof acceptanceSchema>;
