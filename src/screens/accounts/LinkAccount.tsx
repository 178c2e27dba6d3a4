import { type ReactElement, useEffect, useState } from 'react';
import type { BankChoice } from '../../../core/accounts/api';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView, LoadingView } from '../../components/common/PageStates';
import { StackPage } from '../../components/common/StackPage';
import { useBankLink } from '../../hooks/accounts/useBankLink';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useShowToast } from '../../hooks/feedback/useShowToast';
import type { RootPageProps } from '../../navigation/types';
import { BankSearch } from './BankSearch';
import { HostedPage } from './HostedPage';
import { NewAccounts } from './NewAccounts';

const hasNews = (linked: { accountIds: string[]; closedIds: string[] }): boolean =>
  linked.accountIds.length + linked.closedIds.length > 0;

/** Links a bank or, given one of the member's institutions, signs in to it again. */
export function LinkAccount({ navigation, route }: RootPageProps<'LinkAccount'>): ReactElement {
  const institutionId = route.params?.institutionId;
  const online = useOnline();
  const showToast = useShowToast();
  const { step, visit, chooseAgain } = useBankLink();
  const [typed, setTyped] = useState('');
  const [bank, setBank] = useState<BankChoice>();
  const knownName = useSnapshot(({ institutions }) => institutions.find(({ id }) => id === institutionId)?.name);
  const institutionName = knownName ?? bank?.name;
  const title = institutionId ? 'Reconnect' : 'Link account';

  useEffect(() => {
    if (institutionId) void visit({ institutionId });
  }, [institutionId, visit]);

  useEffect(() => {
    if (step.name === 'cancelled') {
      showToast({ icon: 'information-circle-outline', message: 'Nothing was changed. Come back to it any time.' });
      if (institutionId) navigation.goBack();
    } else if (step.name === 'linked' && !hasNews(step)) {
      showToast({
        message: institutionId ? 'You’re connected again.' : 'Those accounts were already here. Nothing was doubled.',
      });
      navigation.goBack();
    }
  }, [step, institutionId, navigation, showToast]);

  function choose(choice?: BankChoice): void {
    setBank(choice);
    void visit({ bankId: choice?.id });
  }

  if (step.name === 'visiting') {
    return (
      <HostedPage
        title={institutionName ?? title}
        url={step.url}
        needsBrowser={step.needsBrowser}
        onLeave={institutionId ? undefined : chooseAgain}
      />
    );
  }
  if (step.name === 'linked' && hasNews(step)) {
    return <NewAccounts accountIds={step.accountIds} closedIds={step.closedIds} />;
  }

  const searching = !institutionId && (step.name === 'choosing' || step.name === 'cancelled');
  return (
    <StackPage modal title={title} banner={<ConnectionBanner />}>
      {step.name === 'unavailable' || step.name === 'failed' ? (
        <EmptyView
          icon="cloud-offline-outline"
          title={step.name === 'failed' ? 'That didn’t open.' : 'Institution unavailable'}
          message={
            step.name === 'failed'
              ? step.message
              : (step.reason ?? `${institutionName ?? 'Your bank'} isn’t answering right now. It’s nothing you did.`)
          }
        >
          <ActionButton
            label="Retry"
            disabled={!online}
            onPress={() => void visit({ institutionId, bankId: bank?.id })}
          />
          <ActionButton
            variant="secondary"
            label="Ask us for help"
            onPress={() => navigation.navigate('NewThread', { category: 'problem', institutionName })}
          />
          {!institutionId && <ActionButton variant="quiet" label="Choose another bank" onPress={chooseAgain} />}
        </EmptyView>
      ) : searching ? (
        <BankSearch typed={typed} onType={setTyped} onChoose={choose} />
      ) : (
        <LoadingView label="Opening the bank’s page" />
      )}
    </StackPage>
  );
}
