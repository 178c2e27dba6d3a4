import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { LoadingView } from '../../components/common/PageStates';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useSavingAccountTypes } from '../../hooks/accounts/useAccountType';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { AccountRow } from './AccountRow';
import { AccountTypeChoice } from './AccountTypeChoice';

export function NewAccounts({ accountIds }: { accountIds: string[] }): ReactElement {
  const navigation = useNavigation();
  const saving = useSavingAccountTypes();
  const institutions = useSnapshot((snapshot) => snapshot.institutions) ?? [];
  const added = (useSnapshot(({ accounts }) => accounts) ?? []).filter(({ id }) => accountIds.includes(id));

  return (
    <StackPage
      modal
      title="Confirm your accounts"
      banner={<ConnectionBanner />}
      footer={<ActionButton label="Done" busy={saving} onPress={navigation.goBack} />}
    >
      <View>
        <SectionHeading title={`${countOf(accountIds.length, 'account')} linked`} />
        <Words variant="small" tone="secondary">
          Check that each type looks right. You can change it later in Accounts.
        </Words>
      </View>
      {added.length === 0 && <LoadingView />}
      {institutions.flatMap((institution) =>
        added
          .filter(({ institutionId }) => institutionId === institution.id)
          .map((account) => (
            <Panel flush key={account.id}>
              <AccountRow account={account} institution={institution} />
              <View style={styles.choice}>
                <AccountTypeChoice account={account} institution={institution} />
              </View>
            </Panel>
          )),
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
