import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { formatCents } from '../../../core/money';
import { announce } from '../../utils/announce';

/** Has a screen reader say an amount when it changes or, if it changed on another screen, on coming back. */
export function useAnnouncedAmount(lead: string, cents: number | undefined): void {
  const known = useRef(cents);
  useFocusEffect(
    useCallback(() => {
      if (cents !== undefined && cents !== known.current) announce(`${lead} ${formatCents(cents)}`);
      known.current = cents;
    }, [lead, cents]),
  );
}
