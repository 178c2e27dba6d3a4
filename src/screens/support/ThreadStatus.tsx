import type { ReactElement } from 'react';
import type { Thread } from '../../../core/support/api';
import { Tag } from '../../components/common/Tag';
import { STATUS_NAMES } from './threadWords';

export function ThreadStatus({ status }: Pick<Thread, 'status'>): ReactElement {
  return <Tag label={STATUS_NAMES[status]} tone={status === 'answered' ? 'green' : 'secondary'} />;
}
