import type { ReactElement } from 'react';
import type { Account } from '../../../core/accounts/api';
import { ActionButton } from '../../components/common/ActionButton';
import { AwaitingSnapshot } from '../../components/common/AwaitingSnapshot';
import { ClosedAppNote } from '../../components/common/ClosedAppNote';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { Panel, Rule } from '../../components/common/Panel';
import { RowGroup } from '../../components/common/RowGroup';
import { SampleAlert } from '../../components/common/SampleAlert';
import { LinkRow, SwitchRow } from '../../components/common/SettingRows';
import { StackPage } from '../../components/common/StackPage';
import { ACCOUNT_ICONS } from '../../constants/icons';
import { useAlertPreferences } from '../../hooks/alerts/useAlertPreferences';
import { useOnline } from '../../hooks/data/useOnline';
import type { SettingsPageProps } from '../../navigation/types';
import { AmountRow } from './AmountRow';
import { LowBalanceRow } from './LowBalanceRow';
import { PermissionHint } from './PermissionHint';
import { QuietHoursRow } from './QuietHoursRow';

/** The last digits show only where they tell two accounts apart. */
function labelOf({ id, name, mask }: Account, accounts: readonly Account[]): string {
  return mask && accounts.some((other) => other.id !== id && other.name === name) ? `${name} ••${mask}` : name;
}

export function AlertPreferences({ navigation }: SettingsPageProps<'AlertPreferences'>): ReactElement {
  const preferences = useAlertPreferences();
  const disabled = !useOnline();

  if (!preferences) {
    return (
      <StackPage title="Alerts">
        <AwaitingSnapshot />
      </StackPage>
    );
  }
  const { settings, accounts, change, mute, sendTest } = preferences;
  const switchOf = (name: 'notifyOut' | 'notifyIn' | 'notifyShortfall' | 'hideAlertDetails') => ({
    disabled,
    value: settings[name],
    onChange: (on: boolean) => change({ [name]: on }),
  });
  return (
    <StackPage
      title="Alerts"
      banner={<ConnectionBanner />}
      pinned={!disabled}
      raised={
        <Panel raised flush>
          <SampleAlert hideAlertDetails={settings.hideAlertDetails} />
          <Rule />
          <ActionButton
            compact
            variant="quiet"
            icon="paper-plane-outline"
            label="Send a test alert"
            disabled={disabled}
            onPress={sendTest}
          />
        </Panel>
      }
    >
      <PermissionHint />
      <RowGroup title="Tell me about">
        <SwitchRow icon="arrow-up" label="Money out" {...switchOf('notifyOut')} />
        <SwitchRow icon="arrow-down" label="Money in" {...switchOf('notifyIn')} />
        <AmountRow
          icon="funnel-outline"
          label="Minimum amount"
          hint="Smaller ones stay quiet"
          disabled={disabled}
          cents={settings.notifyMinAmountCents}
          onChange={(notifyMinAmountCents) => change({ notifyMinAmountCents })}
        />
      </RowGroup>
      <RowGroup title="Give me a heads-up">
        <SwitchRow
          icon="calendar-outline"
          label="Before a bill"
          hint="If checking won’t cover it"
          {...switchOf('notifyShortfall')}
        />
        <LowBalanceRow
          disabled={disabled}
          cents={settings.lowBalanceCents}
          onChange={(lowBalanceCents) => change({ lowBalanceCents })}
        />
      </RowGroup>
      {accounts.length > 0 && (
        <RowGroup title="From these accounts">
          {accounts.map((account) => (
            <SwitchRow
              key={account.id}
              icon={ACCOUNT_ICONS[account.type]}
              label={labelOf(account, accounts)}
              hint={account.alertsMuted ? 'Muted. Still reaches your inbox.' : undefined}
              disabled={disabled}
              value={!account.alertsMuted}
              onChange={(on) => mute(account.id, !on)}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <QuietHoursRow
          disabled={disabled}
          hours={settings.quietHours}
          onChange={(quietHours) => change({ quietHours })}
        />
        <SwitchRow
          icon="eye-off-outline"
          label="Hide details"
          hint="No amounts or names in alerts"
          {...switchOf('hideAlertDetails')}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow icon="time-outline" label="Recent alerts" onPress={() => navigation.navigate('RecentAlerts')} />
      </RowGroup>
      <ClosedAppNote />
    </StackPage>
  );
}
