import type { Instant } from '../api';
import type { Role } from '../members/api';

export const SUPPORT_CATEGORIES = ['feedback', 'problem', 'missingInstitution'] as const;
export type SupportCategory = (typeof SUPPORT_CATEGORIES)[number];

export const THREAD_STATUSES = ['open', 'answered', 'resolved'] as const;
export type ThreadStatus = (typeof THREAD_STATUSES)[number];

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
  status: ThreadStatus;
  /** It holds a reply that the member has not read. */
  unread: boolean;
  updatedAt: Instant;
  /** The newest, oldest first. */
  messages: SupportMessage[];
  /** Leads to the messages before these. */
  nextCursor: string | null;
  /** Given only to staff. */
  memberEmail?: string;
}

export interface ThreadPage {
  items: Thread[];
  nextCursor: string | null;
}

export interface SupportPart {
  /** How many of the member's threads hold a reply that they have not read. */
  unreadThreads: number;
}
