import { type ReactElement, useState } from 'react';
import { THREAD_STATUSES, type ThreadStatus } from '../../../core/support/api';
import { ChipGroup } from '../../components/common/Chips';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { TextField } from '../../components/forms/TextField';
import { useDebouncedText } from '../../hooks/forms/useDebouncedText';
import { useThreads } from '../../hooks/support/useThreads';
import type { SettingsPageProps } from '../../navigation/types';
import { ThreadList } from './ThreadList';
import { STATUS_NAMES } from './threadWords';

const OPTIONS = THREAD_STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] }));
const WHEN_EMPTY = {
  open: { title: 'No one is waiting', message: 'New messages from members will show up here.' },
  answered: { title: 'Nothing answered', message: 'Conversations stay here from your reply until they’re resolved.' },
  resolved: { title: 'Nothing resolved', message: 'Resolved conversations are kept here.' },
};
const NO_MATCH = { title: 'No matches', message: 'Try another email, or another of the three lists.' };

export function StaffConsole({ navigation }: SettingsPageProps<'StaffConsole'>): ReactElement {
  const [status, setStatus] = useState<ThreadStatus>('open');
  const [typed, setTyped] = useState('');
  const email = useDebouncedText(typed);
  const threads = useThreads('staff', { status, email });

  return (
    <StackPage title="Staff console" banner={<ConnectionBanner />} onRefresh={threads.refetch}>
      <ChipGroup label="Show" options={OPTIONS} value={status} onChange={setStatus} />
      <TextField
        label="Find by email"
        icon="search-outline"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <ThreadList
        threads={threads}
        whenEmpty={<EmptyView icon="checkmark" {...(email ? NO_MATCH : WHEN_EMPTY[status])} />}
        onOpen={(id) => navigation.navigate('StaffThread', { id })}
      />
    </StackPage>
  );
}
