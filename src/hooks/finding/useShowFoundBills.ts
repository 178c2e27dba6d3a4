import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Puts the found bills in place of the page that linked a bank or imported a file. */
export function useShowFoundBills(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.dispatch(StackActions.replace('FoundBills', { afterHistory: true })),
    [navigation],
  );
}
