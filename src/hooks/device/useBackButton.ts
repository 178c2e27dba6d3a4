import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is given and the page is in view, Android's back button calls it and does not leave the page. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const taken = onBack !== undefined;
  const answer = useEffectEvent(() => {
    if (!navigation.isFocused()) return false;
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!taken || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => answer());
    return () => listener.remove();
  }, [taken]);
}
