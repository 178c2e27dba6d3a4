import type { ReactElement } from 'react';
import type { Thread } from '../../../core/support/api';
import { singleLine } from '../../../core/text';
import { ListRow } from '../../components/common/ListRow';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { ageWords } from '../../utils/instantWords';
import { ThreadStatus } from './ThreadStatus';
import { CATEGORY_LOOKS, threadTitle } from './threadWords';

export function ThreadRow({ thread, onPress }: { thread: Thread; onPress: () => void }): ReactElement {
  const age = ageWords(thread.updatedAt);
  return (
    <Panel flush>
      <ListRow
        icon={CATEGORY_LOOKS[thread.category].icon}
        title={threadTitle(thread)}
        onPress={onPress}
        subtitle={
          <>
            <Words variant="small" tone="secondary" numberOfLines={1}>
              {singleLine(thread.messages.at(-1)?.text ?? '')}
            </Words>
            <Words variant="caption" tone="secondary" numberOfLines={2}>
              {thread.memberEmail ? `${thread.memberEmail} · ${age}` : age}
            </Words>
          </>
        }
        trailing={<ThreadStatus thread={thread} />}
      />
    </Panel>
  );
}
