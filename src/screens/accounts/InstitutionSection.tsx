import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account, Institution } from '../../../core/accounts/api';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { OfflineHint } from '../../components/common/OfflineHint';
import { Panel } from '../../components/common/Panel';
import { LinkRow } from '../../components/common/SettingRows';
import { Words } from '../../components/common/Words';
import { Sheet } from '../../components/modals/Sheet';
import { SPACE } from '../../constants/tokens';
import { useInstitutionActions } from '../../hooks/accounts/useInstitutionActions';
import { useOpenPracticeBank } from '../../hooks/accounts/usePracticeBank';
import { useOnline } from '../../hooks/data/useOnline';
import { ageWords, isOverADayOld } from '../../utils/instantWords';
import { AccountRow } from './AccountRow';
import { AccountTypeChoice } from './AccountTypeChoice';
import { InstitutionMenu } from './InstitutionMenu';
import { InstitutionNotice } from './InstitutionNotice';

interface InstitutionSectionProps {
  institution: Institution;
  accounts: Account[];
}

export function InstitutionSection({ institution, accounts }: InstitutionSectionProps): ReactElement {
  const { id, name, practice, retired } = institution;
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
          <SyncStatus institution={institution} />
        </View>
        <IconButton icon="ellipsis-horizontal" size={20} label={`Manage ${name}`} onPress={() => setMenuOpen(true)} />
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
        <Panel flush key={account.id}>
          <AccountRow account={account} institution={institution} onPress={() => setChosenId(account.id)} />
        </Panel>
      ))}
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
      {chosen && (
        <Sheet title={chosen.name} onClose={() => setChosenId(null)}>
          <Words variant="label">What type of account is this?</Words>
          <AccountTypeChoice account={chosen} institution={institution} />
          <OfflineHint doing="Changing a type" />
        </Sheet>
      )}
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
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: 2 },
});
