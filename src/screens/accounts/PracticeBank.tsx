import type { ReactElement } from 'react';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { StackPage } from '../../components/common/StackPage';
import { usePracticePageAddress } from '../../hooks/accounts/usePracticeBank';
import type { RootPageProps } from '../../navigation/types';
import { HostedPage } from './HostedPage';

const TITLE = 'Practice bank';

export function PracticeBank({ route }: RootPageProps<'PracticeBank'>): ReactElement {
  const address = usePracticePageAddress(route.params.institutionId);
  if (address.data) return <HostedPage title={TITLE} url={address.data} />;
  return (
    <StackPage modal title={TITLE}>
      <AwaitingQuery query={address} />
    </StackPage>
  );
}
