import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';

/** In place of a bill's page or form, until the snapshot is in or once the bill is gone. */
export function NoSuchBill({ loading, modal }: { loading: boolean; modal?: boolean }): ReactElement {
  const { goBack } = useNavigation();
  return (
    <StackPage modal={modal} title="Bill">
      {loading ? (
        <AwaitingSnapshot />
      ) : (
        <EmptyView icon="calendar-clear-outline" title="This bill is no longer here.">
          <ActionButton variant="secondary" label="Go back" onPress={goBack} />
        </EmptyView>
      )}
    </StackPage>
  );
}
