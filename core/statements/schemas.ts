import { type InferType, object, string } from 'yup';
import { ACCOUNT_TYPES } from '../accounts/api';
import { accountName, signedCents } from '../accounts/schemas';
import { choiceOf, id, textUpTo } from '../fields';
import { LIMITS_OF_USE } from '../limits';
import { STATEMENT_LIMITS } from './limits';

const NOT_A_COLUMN = 'Give the column’s number, starting from 1.';
const column = string()
  .typeError(NOT_A_COLUMN)
  .matches(/^[1-9]\d{0,2}$/, NOT_A_COLUMN);
const yesOrNo = choiceOf(['true', 'false']);

export const keptAccountSchema = object({
  id,
  name: accountName,
  type: choiceOf(ACCOUNT_TYPES).required('Choose a type.'),
  balanceCents: signedCents,
});
export type KeptAccountFields = InferType<typeof keptAccountSchema>;

export const answersSchema = object({
  /** The sign that money out has. */
  spending: choiceOf(['negative', 'positive']),
  dates: choiceOf(['monthFirst', 'dayFirst', 'yearFirst']),
  dateColumn: column,
  textColumn: column,
  amountColumn: column,
  /** Of two columns with no sign, the one that is money out. */
  outColumn: column,
  /** Which of the file's accounts. */
  account: textUpTo(LIMITS_OF_USE.institutionNameLength),
});
export type Answers = InferType<typeof answersSchema>;

export const importSchema = answersSchema.shape({
  preview: yesOrNo,
  importId: id,
  fileName: textUpTo(STATEMENT_LIMITS.fileNameLength),
});

/** With none of these the server proposes where the file goes. A `type` asks for a new account. */
export const placedImportSchema = importSchema.shape({
  accountId: id,
  type: choiceOf(ACCOUNT_TYPES),
  name: textUpTo(LIMITS_OF_USE.nameLength),
});
export type ImportRequest = InferType<typeof placedImportSchema>;

/** `force` also removes the rows that have a note or a reminder. */
export const undoSchema = object({ force: yesOrNo });
