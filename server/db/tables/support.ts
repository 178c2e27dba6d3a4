import type { Role } from '../../../core/members/api';
import type { SupportCategory, Thread } from '../../../core/support/api';
import type { Millis } from '../columns';

interface ThreadsTable {
  id: string;
  member_id: string;
  category: SupportCategory;
  institution_name: string | null;
  status: Thread['status'];
  updated_at: Millis;
}

interface ThreadMessagesTable {
  id: string;
  thread_id: string;
  author_role: Role;
  text: string;
  created_at: Millis;
}

export interface SupportTables {
  threads: ThreadsTable;
  thread_messages: ThreadMessagesTable;
}
