import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { countOf } from '../../../core/text';
import { ChipGroup } from '../../components/common/Chips';
import { ClosedAppNote } from '../../components/common/ClosedAppNote';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { OfflineHint } from '../../components/common/OfflineHint';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow, SettingRow } from '../../components/common/SettingRows';
import { TabPage } from '../../components/common/TabPage';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshot } from '../../hooks/data/useSnapshot';
import { useAppearance } from '../../hooks/look/useAppearance';
import { useMembership } from '../../hooks/members/useMembership';
import { useMemberScope } from '../../hooks/members/useSession';
import type { SettingsPageProps } from '../../navigation/types';
import { PermissionHint } from '../alerts/PermissionHint';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function Settings({ navigation }: SettingsPageProps<'Settings'>): ReactElement {
  const signedInAs = useMemberScope().member;
  const { email, role } = useSnapshot(({ member }) => member) ?? signedInAs;
  const online = useOnline();
  const { appearance, chooseAppearance } = useAppearance();
  const { exportTransactions, signOut, deleteAccount } = useMembership();
  const exporting = useMutation({ mutationFn: exportTransactions });
  const unread = useSnapshot(({ unreadThreads }) => unreadThreads);

  return (
    <TabPage title="Settings" subtitle={email} banner={<ConnectionBanner />}>
      <PermissionHint />
      <RowGroup title="Preferences">
        <LinkRow
          icon="notifications-outline"
          label="Alerts"
          hint="Choose what you hear about"
          onPress={() => navigation.navigate('AlertPreferences')}
        />
        <LinkRow icon="time-outline" label="Recent alerts" onPress={() => navigation.navigate('RecentAlerts')} />
        <SettingRow icon="contrast-outline" label="Appearance">
          <ChipGroup fill label="Appearance" options={APPEARANCES} value={appearance} onChange={chooseAppearance} />
        </SettingRow>
      </RowGroup>
      <ClosedAppNote />

      <RowGroup title="Help">
        <LinkRow
          icon="chatbubbles-outline"
          label="Support"
          hint={unread ? `We’ve replied in ${countOf(unread, 'conversation')}` : 'Ask a question or send feedback'}
          onPress={() => navigation.navigate('Support')}
        />
        {role === 'staff' && (
          <LinkRow
            icon="people-outline"
            label="Staff console"
            hint="Answer members’ messages"
            onPress={() => navigation.navigate('StaffConsole')}
          />
        )}
      </RowGroup>

      <RowGroup title="Your account">
        <LinkRow icon="key-outline" label="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <LinkRow
          icon="download-outline"
          label="Export my transactions"
          hint={exporting.isPending ? 'Getting your file ready' : 'A CSV file, with your notes'}
          chevron={false}
          disabled={!online || exporting.isPending}
          onPress={() => exporting.mutate()}
        />
        <LinkRow icon="log-out-outline" label="Sign out" chevron={false} onPress={signOut} />
        <LinkRow
          icon="trash-outline"
          tone="danger"
          label="Delete account"
          chevron={false}
          disabled={!online}
          onPress={deleteAccount}
        />
      </RowGroup>
      <OfflineHint doing="Exporting or deleting" />
    </TabPage>
  );
}
