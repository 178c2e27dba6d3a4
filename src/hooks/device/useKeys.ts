import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { listenForKeys } from '../../utils/keyboard';

/** Only moving repeats while its key is held. */
const REPEATING = ['j', 'k', 'arrowdown', 'arrowup'];

/** Shortcuts for the page in view, by the key's name in lower case. */
export function useKeys(actions: Record<string, (() => unknown) | undefined>): void {
  const navigation = useNavigation();
  const actionFor = useEffectEvent((key: string, held: boolean) =>
    navigation.isFocused() && (!held || REPEATING.includes(key)) ? actions[key] : undefined,
  );
  useEffect(() => listenForKeys((key, held) => actionFor(key, held)), []);
}
