import type { ReactElement } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { useThreads } from '../../hooks/support/useThreads';
import type { SettingsPageProps } from '../../navigation/types';
import { ThreadRow } from './ThreadRow';

export function Support({ navigation }: SettingsPageProps<'Support'>): ReactElement {
  const threads = useThreads('support');
  return (
    <StackPage
      title="Support"
      banner={<ConnectionBanner />}
      onRefresh={threads.refetch}
      footer={
        <ActionButton icon="create-outline" label="New message" onPress={() => navigation.navigate('NewThread')} />
      }
    >
      <AwaitingQuery query={threads} />
      {threads.data?.length === 0 && (
        <EmptyView
          icon="chatbubble-outline"
          title="We’re here to help"
          message="Ask a question, share an idea or tell us about a missing bank. A person will reply here."
        />
      )}
      {threads.data?.map((thread) => (
        <ThreadRow
          key={thread.id}
          thread={thread}
          onPress={() => navigation.navigate('SupportThread', { id: thread.id })}
        />
      ))}
    </StackPage>
  );
}
