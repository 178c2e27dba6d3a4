import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { OfflineHint } from '../../components/common/OfflineHint';
import { EmptyView } from '../../components/common/PageStates';
import { TabPage } from '../../components/common/TabPage';
import { SPACE } from '../../constants/tokens';
import { useInstitutionActions } from '../../hooks/accounts/useInstitutionActions';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshotView } from '../../hooks/data/useSnapshot';
import type { AccountsPageProps } from '../../navigation/types';
import { holdingsWords } from '../../utils/accountWords';
import { FirstDoubt } from './DoubtBox';
import { InstitutionSection } from './InstitutionSection';

export function Accounts({ navigation }: AccountsPageProps): ReactElement {
  const { snapshot } = useSnapshotView();
  const { update } = useInstitutionActions();
  const online = useOnline();
  const { institutions = [], accounts = [] } = snapshot ?? {};
  const linked = institutions.length > 0;

  const actions = (
    <View style={styles.actions}>
      <ActionButton
        icon="add"
        label="Link account"
        disabled={!online}
        onPress={() => navigation.navigate('LinkAccount')}
      />
      <ActionButton
        variant="secondary"
        icon="document-text-outline"
        label="Add from a file, or by hand"
        disabled={!online}
        onPress={() => navigation.navigate('ImportStatement')}
      />
      <ActionButton
        variant="quiet"
        label="Can’t find my bank"
        onPress={() => navigation.navigate('NewThread', { category: 'missingInstitution' })}
      />
      <OfflineHint doing="Linking" />
    </View>
  );

  return (
    <TabPage
      title="Accounts"
      subtitle={snapshot && linked ? holdingsWords(snapshot) : undefined}
      banner={<ConnectionBanner />}
      onRefresh={update}
    >
      {!snapshot && <AwaitingSnapshot />}
      {snapshot && !linked && (
        <EmptyView
          icon="wallet-outline"
          title="No accounts yet"
          message="Link a bank or card to see what’s left. We can only look, never move money."
        >
          {actions}
        </EmptyView>
      )}
      <FirstDoubt />
      {institutions.map((institution) => (
        <InstitutionSection
          key={institution.id}
          institution={institution}
          accounts={accounts.filter(({ institutionId }) => institutionId === institution.id)}
          shared={accounts.filter(({ id }) => institution.sharedAccountIds.includes(id))}
        />
      ))}
      {linked && actions}
    </TabPage>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.sm, marginTop: SPACE.md } });
