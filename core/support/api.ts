import type { Instant } from '../api';
import type { Role } from '../members/api';

export const SUPPORT_CATEGORIES = ['feedback', 'problem', 'missingInstitution'] as const;
export type SupportCategory = (typeof SUPPORT_CATEGORIES)[number];

export interface SupportMessage {
  id: string;
  authorRole: Role;
  text: string;
  createdAt: Instant;
}

export interface Thread {
  id: string;
  category: SupportCategory;
  institutionName: string | null;
  status: 'open' | 'answered' | 'resolved';
  updatedAt: Instant;
  messages: SupportMessage[];
}

export interface StaffThread extends Thread {
  memberEmail: string;
}
