import type { ReactElement } from 'react';
import type { Thread } from '../../../core/support/api';
import { Tag } from '../../components/common/Tag';
import { STATUS_NAMES } from './threadWords';

export function ThreadStatus({ thread: { status, unread, memberEmail } }: { thread: Thread }): ReactElement {
  if (unread && !memberEmail) return <Tag label="New reply" tone="blue" />;
  return <Tag label={STATUS_NAMES[status]} tone={status === 'answered' ? 'green' : 'secondary'} />;
}
