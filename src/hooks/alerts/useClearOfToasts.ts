import { useIsFocused } from '@react-navigation/native';
import { type RefCallback, use, useCallback } from 'react';
import type { View } from 'react-native';
import { ToasterContext } from '../../contexts/ToasterContext';

/** The ref for a part of a page, such as a field, that no toast may cover. */
export function useClearOfToasts(): RefCallback<View> {
  const { keepClear } = use(ToasterContext);
  const inView = useIsFocused();
  return useCallback((part) => (part && inView ? keepClear(part) : undefined), [inView, keepClear]);
}
