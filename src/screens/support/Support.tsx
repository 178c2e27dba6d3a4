import type { ReactElement } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { useThreads } from '../../hooks/support/useThreads';
import type { SettingsPageProps } from '../../navigation/types';
import { ThreadList } from './ThreadList';

export function Support({ navigation }: SettingsPageProps<'Support'>): ReactElement {
  const threads = useThreads('member');
  return (
    <StackPage
      title="Support"
      banner={<ConnectionBanner />}
      onRefresh={threads.refetch}
      footer={
        <ActionButton icon="create-outline" label="New message" onPress={() => navigation.navigate('NewThread')} />
      }
    >
      <ThreadList
        threads={threads}
        onOpen={(id) => navigation.navigate('SupportThread', { id })}
        whenEmpty={
          <EmptyView
            icon="chatbubble-outline"
            title="We’re here to help"
            message="Ask a question, share an idea or tell us about a missing bank. A person will reply here."
          />
        }
      />
    </StackPage>
  );
}
