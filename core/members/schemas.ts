import { type InferType, object } from 'yup';
import { alertSettingFields } from '../alerts/schemas';
import { formulaSettingFields } from '../balance/schemas';
import { characters, filledText, type SchemaContext, textUpTo } from '../fields';
import { LIMITS_OF_USE } from '../limits';

const EMAIL_SHAPE = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const { passwordLength } = LIMITS_OF_USE;

/** How an email is stored and compared. */
export const normalEmail = (email: string): string => email.trim().normalize('NFC').toLowerCase();

const email = filledText(LIMITS_OF_USE.emailLength, 'Enter your email.').test(
  'email',
  'Enter an email like name@example.com.',
  (text) => !text?.trim() || EMAIL_SHAPE.test(text.trim()),
);
const knownPassword = textUpTo(passwordLength.max).required('Enter your password.');
const newPassword = textUpTo(passwordLength.max)
  .required('Choose a password.')
  .test(
    'long',
    `Use at least ${passwordLength.min} characters.`,
    (text) => !text || characters(text) >= passwordLength.min,
  );

const timeZone = textUpTo(64).test('zone', 'Choose a time zone like America/New_York.', (name, { options }) => {
  const { isTimeZone } = (options.context ?? {}) as SchemaContext;
  return !isTimeZone || typeof name !== 'string' || isTimeZone(name);
});

export const signInSchema = object({ email, password: knownPassword, timeZone });
export const signUpSchema = object({ email, password: newPassword, timeZone, inviteCode: textUpTo(64) });
export const passwordChangeSchema = object({
  currentPassword: knownPassword,
  newPassword: newPassword.test(
    'new',
    'That’s your password now. Choose a different one.',
    (text, { parent }) => !text || text !== parent.currentPassword,
  ),
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;
export type Credentials = Omit<InferType<typeof signUpSchema>, 'timeZone'>;

export const settingsSchema = object({
  ...alertSettingFields,
  ...formulaSettingFields,
  timeZone,
  pushToken: textUpTo(512).nullable(),
});
