import { object, string } from 'yup';
import { centsOrZero, flag } from '../fields';

const clockTime = string()
  .typeError('Choose a time.')
  .required('Choose a time.')
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time of day.');

export const alertSettingFields = {
  notifyOut: flag,
  notifyIn: flag,
  notifyMinAmountCents: centsOrZero,
  notifyShortfall: flag,
  lowBalanceCents: centsOrZero.nullable(),
  hideAlertDetails: flag,
  quietHours: object({ start: clockTime, end: clockTime }).nullable().optional().default(undefined),
};
