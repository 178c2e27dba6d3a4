import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

/** Calls back once a phone's keyboard has taken its room, so that a page can scroll its form into what is left. */
export function useKeyboardOpened(onOpened: () => void): void {
  const opened = useEffectEvent(onOpened);
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => opened());
    return () => listener.remove();
  }, []);
}
