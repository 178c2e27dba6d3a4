import type { ReactElement } from 'react';
import { FailedView, LoadingView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { usePracticePageAddress } from '../../hooks/usePracticeBank';
import type { RootPageProps } from '../../navigation/types';
import { failureMessage } from '../../utils/requestFailure';
import { HostedPage } from './HostedPage';

const TITLE = 'Practice bank';

export function PracticeBank({ route }: RootPageProps<'PracticeBank'>): ReactElement {
  const { data: url, error, refetch } = usePracticePageAddress(route.params.institutionId);
  if (url) return <HostedPage title={TITLE} url={url} />;
  return (
    <StackPage modal title={TITLE}>
      {error ? <FailedView message={failureMessage(error)} onRetry={refetch} /> : <LoadingView />}
    </StackPage>
  );
}
