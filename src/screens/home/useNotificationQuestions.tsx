import { Platform } from 'react-native';
import { QuestionBox } from '../../components/common/QuestionBox';
import { useAlertPermission } from '../../hooks/alerts/useAlertPermission';
import { useFirstUseHint } from '../../hooks/feedback/useFirstUseHint';
import type { HomeQuestion } from '../../types/questions';

/** A member on a new phone sees no Onboarding, and would otherwise miss every alert and reminder without knowing. */
export function useNotificationQuestions(): HomeQuestion[] {
  const { permission, ask } = useAlertPermission();
  const { shown, dismiss } = useFirstUseHint('notifications');
  if (Platform.OS === 'web' || permission !== 'undecided' || !shown) return [];
  const box = (
    <QuestionBox
      question="Turn on notifications on this phone?"
      detail="They tell you when money moves, and when a reminder is due."
      yesLabel="Turn on"
      onYes={ask}
      onNo={dismiss}
    />
  );
  return [{ key: 'notifications', stakeCents: 0, box }];
}
