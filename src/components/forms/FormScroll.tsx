import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type Ref, useContext, useImperativeHandle, useRef } from 'react';
import { ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { useKeyboardOpened } from '../../hooks/forms/useKeyboardOpened';

/** For a field's hint or error. */
const ROOM_BELOW = SPACE.xxl;

/** Scrolls the field being typed in clear of a phone's keyboard, and of the footer that rides on it. */
export function FormScroll({ ref, ...scroll }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const navigation = useContext(NavigationContext);
  const view = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  useImperativeHandle(ref, () => view.current as ScrollView, []);

  useKeyboardOpened(() => {
    if (!navigation?.isFocused()) return;
    view.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const covered = fieldTop + fieldHeight + ROOM_BELOW - (top + height);
        if (covered > 0) view.current?.scrollTo({ y: scrolled.current + covered });
      }),
    );
  });

  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
      {...scroll}
    />
  );
}
