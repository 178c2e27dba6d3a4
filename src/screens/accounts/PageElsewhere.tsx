import type { ReactElement } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';

interface PageElsewhereProps {
  title: string;
  place: 'tab' | 'page';
  onOpen: () => void;
  onLeave?: () => void;
}

/** Stands in the app while a bank's page is in the browser, and opens it again if that was closed or blocked. */
export function PageElsewhere({ title, place, onOpen, onLeave }: PageElsewhereProps): ReactElement {
  return (
    <StackPage modal title={title} onLeave={onLeave} banner={<ConnectionBanner />}>
      <EmptyView
        icon="open-outline"
        title={`Carry on in the bank’s ${place}`}
        message={`Come back here when you’re done. If you can’t see that ${place}, open it below.`}
      >
        <ActionButton variant="secondary" label="Open the bank’s page" onPress={onOpen} />
      </EmptyView>
    </StackPage>
  );
}
