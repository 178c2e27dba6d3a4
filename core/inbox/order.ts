import { compareText } from '../text';
import type { Transaction } from './api';

/** Newest date first, then newest arrival. */
export const newestFirst = (one: Transaction, other: Transaction): number =>
  compareText(other.date, one.date) || other.arrival - one.arrival;
