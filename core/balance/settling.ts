import { type Day, daysBetween } from '../days';

/** How long one side of a card payment may be ahead of the other. */
export const SETTLING_DAYS = 5;

export const stillSettling = ({ date }: { date: Day }, today: Day): boolean =>
  daysBetween(date, today) <= SETTLING_DAYS;
