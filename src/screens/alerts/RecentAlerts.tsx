import type { ReactElement } from 'react';
import type { PushMessage } from '../../../core/alerts/api';
import { clockWords, longDay, nearDay } from '../../../core/dayWords';
import { AwaitingQuery } from '../../components/common/AwaitingQuery';
import { ConnectionBanner } from '../../components/common/ConnectionBanner';
import { EmptyView } from '../../components/common/PageStates';
import { RowGroup } from '../../components/common/RowGroup';
import { LinkRow, SettingRow } from '../../components/common/SettingRows';
import { StackPage } from '../../components/common/StackPage';
import type { IconName } from '../../constants/icons';
import { useRecentAlerts } from '../../hooks/alerts/useRecentAlerts';
import { useSnapshotView, useToday } from '../../hooks/data/useSnapshot';
import { openAlertTarget } from '../../navigation/openAlertTarget';
import { alertOf } from '../../utils/alertWords';
import { deviceDay, deviceTime } from '../../utils/deviceClock';

const ICONS: Record<PushMessage['kind'], IconName> = {
  moneyOut: 'arrow-up',
  moneyIn: 'arrow-down',
  reminder: 'alarm-outline',
  headsUp: 'partly-sunny-outline',
  test: 'paper-plane-outline',
};

const dayOf = ({ createdAt }: PushMessage): string => deviceDay(new Date(createdAt));

export function RecentAlerts(): ReactElement {
  const alerts = useRecentAlerts();
  const { data: messages, refetch } = alerts;
  const today = useToday();
  const days = [...new Set(messages?.map(dayOf))];

  return (
    <StackPage title="Recent alerts" banner={<ConnectionBanner />} onRefresh={refetch}>
      <AwaitingQuery query={alerts} />
      {messages?.length === 0 && (
        <EmptyView
          icon="notifications-outline"
          title="All quiet."
          message="When money moves or a reminder is due, the alert stays here for up to 30 days."
        />
      )}
      {days.map((day) => (
        <RowGroup key={day} title={nearDay(day, today, longDay)}>
          {messages?.map((message) => dayOf(message) === day && <AlertRow key={message.id} message={message} />)}
        </RowGroup>
      ))}
    </StackPage>
  );
}

function AlertRow({ message }: { message: PushMessage }): ReactElement {
  // Until the setting is known, nothing is given away.
  const hideAlertDetails = useSnapshotView().snapshot?.settings.hideAlertDetails ?? true;
  const { body, detail, target } = alertOf(message, { hideAlertDetails });
  const time = clockWords(deviceTime(new Date(message.createdAt)));
  const row = {
    icon: ICONS[message.kind],
    tone: message.kind === 'moneyIn' ? 'green' : 'blue',
    label: body,
    hint: detail ? `${detail}\n${time}` : time,
  } as const;
  return target ? <LinkRow {...row} onPress={() => openAlertTarget(target)} /> : <SettingRow {...row} />;
}
