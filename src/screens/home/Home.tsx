import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { hasKnownBalance, smartBalanceOf } from '../../../core/balance/smartBalance';
import { longDay } from '../../../core/dayWords';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { IconButton } from '../../components/common/IconButton';
import { OfflineHint } from '../../components/common/OfflineHint';
import { EmptyView } from '../../components/common/PageStates';
import { TabPage } from '../../components/common/TabPage';
import { useInstitutionActions } from '../../hooks/accounts/useInstitutionActions';
import { useLedger } from '../../hooks/balance/useLedger';
import { useOnline } from '../../hooks/data/useOnline';
import { useToday } from '../../hooks/data/useSnapshot';
import { useClock } from '../../hooks/device/useClock';
import { useLowWindow } from '../../hooks/look/useCramped';
import { useAddFile } from '../../hooks/statements/useAddFile';
import type { HomePageProps } from '../../navigation/types';
import { deviceTime } from '../../utils/deviceClock';
import { InstitutionNotice } from '../accounts/InstitutionNotice';
import { OwedToYou } from '../reminders/OwedToYou';
import { BalanceCard } from './BalanceCard';
import { DaysAheadCard } from './DaysAheadCard';
import { greetingAt } from './homeWords';
import { NoNumber } from './NoNumber';
import { Shortcuts } from './Shortcuts';
import { ToReview } from './ToReview';

export function Home(): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const greeting = useClock(() => greetingAt(Number(deviceTime(new Date()).slice(0, 2))));
  const low = useLowWindow();
  const { update } = useInstitutionActions();
  const picture = useMemo(() => ledger && smartBalanceOf(ledger, ledger.today), [ledger]);
  const linked = ledger !== null && ledger.institutions.length > 0;
  const known = hasKnownBalance(picture);
  // The number is drawn first, and what is under it a moment later.
  const numberDrawn = useDeferredValue(true, false);

  return (
    <TabPage
      // With large text a greeting takes two lines, and the band does not scroll away.
      title={low ? 'Home' : greeting}
      subtitle={longDay(today, today)}
      // A browser has no pull to refresh.
      action={linked && Platform.OS === 'web' && <RefreshButton onRefresh={update} />}
      banner={<ConnectionBanner />}
      raised={linked && (known ? <BalanceCard ledger={ledger} picture={picture} /> : <NoNumber ledger={ledger} />)}
      onRefresh={update}
    >
      {!ledger && <AwaitingSnapshot />}
      {ledger && !linked && <NothingLinked hasBills={ledger.bills.length > 0} />}
      {linked && numberDrawn && (
        <>
          {ledger.institutions.map((institution) => (
            <InstitutionNotice key={institution.id} institution={institution} />
          ))}
          {known && <DaysAheadCard ledger={ledger} picture={picture} />}
          <Shortcuts />
          <ToReview />
          <OwedToYou />
        </>
      )}
    </TabPage>
  );
}

function RefreshButton({ onRefresh }: { onRefresh: () => Promise<void> }): ReactElement {
  const [busy, setBusy] = useState(false);
  function refresh(): void {
    if (busy) return;
    setBusy(true);
    void onRefresh().then(() => setBusy(false));
  }
  const icon = busy ? 'ellipsis-horizontal' : 'refresh-outline';
  return <IconButton icon={icon} label="Refresh" tone="onBand" size={22} aria-busy={busy} onPress={refresh} />;
}

function NothingLinked({ hasBills }: { hasBills: boolean }): ReactElement {
  const { navigate } = useNavigation<HomePageProps<'Home'>['navigation']>();
  const online = useOnline();
  const addFile = useAddFile();
  return (
    <EmptyView
      icon="wallet-outline"
      title="Link an account to see your balance."
      message="One calm number: what’s left once your bills are covered."
    >
      <ActionButton icon="add" label="Link an account" disabled={!online} onPress={() => navigate('LinkAccount')} />
      <ActionButton
        variant="secondary"
        icon="document-text-outline"
        label="Use a file from your bank"
        disabled={!online}
        onPress={() => void addFile()}
      />
      <ActionButton
        variant="quiet"
        label={hasBills ? 'See your bills' : 'Start with your bills'}
        onPress={() => navigate('Bills')}
      />
      <OfflineHint doing="Linking" />
    </EmptyView>
  );
}
