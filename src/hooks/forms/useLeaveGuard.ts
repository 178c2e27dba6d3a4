import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { ConfirmationRequest } from '../../components/modals/Confirmation';
import { useConfirmation } from '../feedback/useConfirmation';

export const DISCARD_CHANGES: ConfirmationRequest = {
  title: 'Leave without saving?',
  message: 'Your changes here will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before a screen with unsaved changes is left. Returns `leave`, for after a save: it goes back, or
 * navigates as it is told to, without asking.
 */
export function useLeaveGuard(dirty: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirm(DISCARD_CHANGES))) navigation.dispatch(data.action);
  });

  return (navigate = () => navigation.goBack()) => {
    saved.current = true;
    navigate();
  };
}
