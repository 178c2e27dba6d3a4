import { type ReactElement, useState } from 'react';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { ChipGroup } from '../../components/common/Chips';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { useThreads } from '../../hooks/support/useThreads';
import type { SettingsPageProps } from '../../navigation/types';
import { ThreadRow } from './ThreadRow';
import { STATUS_NAMES } from './threadWords';

const STATUSES = ['open', 'answered'] as const;
const WHEN_EMPTY = {
  open: { title: 'No one is waiting', message: 'New messages from members will show up here.' },
  answered: { title: 'Nothing answered', message: 'Conversations stay here from your reply until they’re resolved.' },
};

export function StaffConsole({ navigation }: SettingsPageProps<'StaffConsole'>): ReactElement {
  const threads = useThreads('staff');
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('open');
  const having = (wanted: string) => threads.data?.filter((thread) => thread.status === wanted) ?? [];
  const options = STATUSES.map((value) => ({ value, label: `${STATUS_NAMES[value]} (${having(value).length})` }));

  return (
    <StackPage title="Staff console" banner={<ConnectionBanner />} onRefresh={threads.refetch}>
      <AwaitingQuery query={threads} />
      {threads.data && <ChipGroup label="Show" options={options} value={status} onChange={setStatus} />}
      {threads.data && having(status).length === 0 && <EmptyView icon="checkmark" {...WHEN_EMPTY[status]} />}
      {having(status).map((thread) => (
        <ThreadRow
          key={thread.id}
          thread={thread}
          onPress={() => navigation.navigate('StaffThread', { id: thread.id })}
        />
      ))}
    </StackPage>
  );
}
