import type { ReactElement } from 'react';
import { Notice } from '../../components/common/Notice';
import { useAlertPermission } from '../../hooks/alerts/useAlertPermission';

const STILL_WORKS = 'Your inbox still works, and alerts show while the app is open.';
const WHERE_IN_A_BROWSER = 'To turn them on, choose the icon beside the address bar and allow notifications.';

/** Says when this device will not show notifications, and how to change that. */
export function PermissionHint(): ReactElement | null {
  const { permission, ask, openSettings } = useAlertPermission();
  const icon = 'notifications-off-outline';

  switch (permission) {
    case 'undecided':
      return (
        <Notice
          icon={icon}
          title="Notifications aren’t on yet"
          message="Turn them on to hear when money moves while you’re away from the app."
          action={{ label: 'Turn on notifications', onPress: ask }}
        />
      );
    case 'denied':
      return (
        <Notice
          icon={icon}
          title="Notifications are off"
          message={openSettings ? STILL_WORKS : `${STILL_WORKS} ${WHERE_IN_A_BROWSER}`}
          action={openSettings ? { label: 'Open system settings', onPress: openSettings } : undefined}
        />
      );
    case 'unavailable':
      return <Notice icon={icon} title="This browser can’t show notifications" message={STILL_WORKS} />;
    default:
      return null;
  }
}
