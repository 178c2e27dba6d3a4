import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '../../../core/text';
import { ActionButton } from '../../components/common/ActionButton';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { Notice } from '../../components/common/Notice';
import { Panel } from '../../components/common/Panel';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackPage } from '../../components/common/StackPage';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useAccountActions } from '../../hooks/accounts/useAccountActions';
import { useSavingAccountTypes } from '../../hooks/accounts/useAccountType';
import { useSnapshot, useSnapshotView } from '../../hooks/data/useSnapshot';
import { useShowFoundBills } from '../../hooks/finding/useShowFoundBills';
import { closedWords } from '../../utils/accountWords';
import { AccountRow } from './AccountRow';
import { AccountTypeChoice } from './AccountTypeChoice';
import { FirstDoubt } from './DoubtBox';

interface NewAccountsProps {
  accountIds: string[];
  /** Accounts that the link found to be closed. */
  closedIds?: string[];
}

/** For a link that ended while the member was not watching. */
export function ConfirmAccounts(): ReactElement {
  const ids = useSnapshot(({ unconfirmedAccountIds }) => unconfirmedAccountIds) ?? [];
  const [shownIds, setShownIds] = useState(ids);
  if (ids.length > shownIds.length) setShownIds(ids);
  return <NewAccounts accountIds={shownIds} />;
}

export function NewAccounts({ accountIds, closedIds = [] }: NewAccountsProps): ReactElement {
  const navigation = useNavigation();
  const showFoundBills = useShowFoundBills();
  const saving = useSavingAccountTypes();
  const { confirmTypes } = useAccountActions();
  const { institutions = [], accounts = [], unconfirmedAccountIds = [] } = useSnapshotView().snapshot ?? {};
  // One may since have turned out to be an account that the member had.
  const added = accounts.filter(({ id }) => accountIds.includes(id));
  const closed = accounts.filter(({ id }) => closedIds.includes(id));

  async function finish(): Promise<void> {
    if (accountIds.some((id) => unconfirmedAccountIds.includes(id))) await confirmTypes(accountIds);
    if (added.length) showFoundBills();
    else navigation.goBack();
  }

  return (
    <StackPage
      modal
      title="Confirm your accounts"
      banner={<ConnectionBanner />}
      footer={<ActionButton label="Done" busy={saving} onPress={finish} />}
    >
      <View>
        <SectionHeading title={added.length ? `${countOf(added.length, 'account')} linked` : 'Your bank is linked'} />
        <Words variant="small" tone="secondary">
          {added.length
            ? 'Check that each type looks right. You can change it later in Accounts.'
            : 'You’ll find its accounts in Accounts, each with its history.'}
        </Words>
      </View>
      {closed.length > 0 && <Notice message={closedWords(closed)} />}
      <FirstDoubt />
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
