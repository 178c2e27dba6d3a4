import type { Generated } from 'kysely';
import type { Role } from '../../../core/members/api';
import type { SupportCategory, ThreadStatus } from '../../../core/support/api';
import type { Flag, Millis } from '../columns';

interface ThreadsTable {
  id: string;
  chosen_id: string | null;
  member_id: string;
  category: SupportCategory;
  institution_name: string | null;
  status: ThreadStatus;
  unread: Generated<Flag>;
  updated_at: Millis;
}

interface ThreadMessagesTable {
  id: string;
  chosen_id: string | null;
  thread_id: string;
  author_role: Role;
  text: string;
  created_at: Millis;
}

export interface SupportTables {
  threads: ThreadsTable;
  thread_messages: ThreadMessagesTable;
}
