import type { ReactElement } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import type { HostedPageProps } from './HostedPage.types';

/** Stands in the app while a bank's page is in another tab, and opens it again if that was closed or blocked. */
export function HostedPage({ title, url, onLeave }: HostedPageProps): ReactElement {
  return (
    <StackPage modal title={title} onLeave={onLeave} banner={<ConnectionBanner />}>
      <EmptyView
        icon="open-outline"
        title="Carry on in the bank’s tab"
        message="Come back here when you’re done. If you can’t see that tab, open it below."
      >
        <ActionButton
          variant="secondary"
          label="Open the bank’s page"
          onPress={() => window.open(url, '_blank', 'noopener,noreferrer')}
        />
      </EmptyView>
    </StackPage>
  );
}
