import type { BillWindow } from '../../core/balance/api';

export const WINDOW_WORDS: Record<BillWindow, { name: string; due: string }> = {
  restOfMonth: { name: 'Rest of month', due: 'Due in the rest of this month' },
  next30: { name: 'Next 30 days', due: 'Due in the next 30 days' },
  untilPayday: { name: 'Until payday', due: 'Due by payday' },
};
