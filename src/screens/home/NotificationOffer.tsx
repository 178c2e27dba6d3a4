import type { ReactElement } from 'react';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useAlertPermission } from '../../hooks/alerts/useAlertPermission';
import { useFirstUseHint } from '../../hooks/feedback/useFirstUseHint';

/** A member on a new phone sees no Onboarding, and would otherwise miss every alert and reminder without knowing. */
export function NotificationOffer(): ReactElement | null {
  const { permission, ask } = useAlertPermission();
  const { shown, dismiss } = useFirstUseHint('notifications');
  if (permission !== 'undecided' || !shown) return null;
  return (
    <QuestionBox
      question="Turn on notifications on this phone?"
      detail="They tell you when money moves, and when a reminder is due."
      yesLabel="Turn on"
      onYes={ask}
      onNo={dismiss}
    />
  );
}
