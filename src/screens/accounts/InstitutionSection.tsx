import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account, Institution } from '../../../core/accounts/api';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Panel } from '../../components/common/Panel';
import { LinkRow } from '../../components/common/SettingRows';
import { Words } from '../../components/common/Words';
import { SPACE } from '../../constants/tokens';
import { useInstitutionActions } from '../../hooks/accounts/useInstitutionActions';
import { useOpenPracticeBank } from '../../hooks/accounts/usePracticeBank';
import { useOnline } from '../../hooks/data/useOnline';
import { namesOf } from '../../utils/accountWords';
import { ageWords, isOverADayOld } from '../../utils/instantWords';
import { AccountMenu } from './AccountMenu';
import { AccountRow } from './AccountRow';
import { InstitutionMenu } from './InstitutionMenu';
import { InstitutionNotice } from './InstitutionNotice';

interface InstitutionSectionProps {
  institution: Institution;
  accounts: Account[];
  /** Joint accounts that another login feeds. */
  shared: Account[];
}

export function InstitutionSection({ institution, accounts, shared }: InstitutionSectionProps): ReactElement {
  const { id, name, practice, retired, keptByHand } = institution;
  const navigation = useNavigation();
  const online = useOnline();
  const { remove } = useInstitutionActions();
  const openPracticeBank = useOpenPracticeBank(id);
  const [menuOpen, setMenuOpen] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = accounts.find((account) => account.id === chosenId);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.wording}>
          <Words level={2} variant="section">
            {name}
          </Words>
          {!keptByHand && <SyncStatus institution={institution} />}
        </View>
        {!keptByHand && (
          <IconButton icon="ellipsis-horizontal" size={20} label={`Manage ${name}`} onPress={() => setMenuOpen(true)} />
        )}
      </View>
      <InstitutionNotice institution={institution} />
      {retired && (
        <Notice
          title={practice ? 'Practice is over' : `${name} is no longer connected`}
          message="These accounts no longer update, count or send alerts."
          action={{ label: `Remove ${name}`, onPress: () => remove(institution), disabled: !online }}
        />
      )}
      {accounts.map((account) => (
        <Panel flush key={account.id} style={styles.account}>
          <View style={styles.wording}>
            <AccountRow
              account={account}
              institution={institution}
              onPress={() => navigation.navigate('AccountActivity', { accountId: account.id })}
            />
          </View>
          <View style={styles.manage}>
            <IconButton
              icon="ellipsis-vertical"
              size={18}
              label={`Manage ${account.name}`}
              onPress={() => setChosenId(account.id)}
            />
          </View>
        </Panel>
      ))}
      {shared.length > 0 && (
        <Words variant="small" tone="secondary">
          {`This login also has ${namesOf(shared)}, shown once under your other login.`}
        </Words>
      )}
      {practice && !retired && (
        <Panel flush>
          <LinkRow
            icon="flask-outline"
            label="Open the practice bank"
            hint="Spend or get paid. It’s not real money."
            disabled={!online}
            onPress={openPracticeBank}
          />
        </Panel>
      )}
      {menuOpen && <InstitutionMenu institution={institution} onClose={() => setMenuOpen(false)} />}
      {chosen && <AccountMenu account={chosen} institution={institution} onClose={() => setChosenId(null)} />}
    </View>
  );
}

function SyncStatus({ institution }: { institution: Institution }): ReactElement {
  const at = institution.dataAsOf ?? institution.lastSyncAt;
  const behind = institution.status !== 'active' || institution.retired || (at !== null && isOverADayOld(at));
  const fresh = at !== null && !behind;
  const tone = behind ? 'amber' : 'secondary';
  const before = behind ? 'Not updated yet' : 'Getting your transactions';
  return (
    <View style={styles.status}>
      <Icon name={fresh ? 'checkmark-circle' : 'time-outline'} size={14} tone={fresh ? 'green' : tone} />
      <Words variant="caption" tone={tone} style={styles.wording}>
        {at ? `${behind ? 'Last updated' : 'Updated'} ${ageWords(at)}` : before}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wording: { flex: 1 },
  account: { flexDirection: 'row', alignItems: 'center' },
  manage: { marginLeft: -SPACE.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: 2 },
});
