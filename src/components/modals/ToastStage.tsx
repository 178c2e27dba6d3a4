import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../../constants/tokens';

interface ToastStageProps {
  /** How much of the screen's foot to keep clear. */
  clearance: number;
  /** A part of the page that toasts rise above if they would cover it. */
  keptClear: View | null;
  children: ReactNode;
}

/** Where toasts sit: over the foot of the page, and above the keyboard. */
export function ToastStage({ clearance, keptClear, children }: ToastStageProps): ReactElement {
  const room = useRef<View>(null);
  const [stackHeight, setStackHeight] = useState(0);
  const [raised, setRaised] = useState<{ over: View; bottom: number } | null>(null);

  const place = useCallback(() => {
    if (!keptClear || !stackHeight) return;
    room.current?.measureInWindow((_x, roomTop, _width, roomHeight) =>
      keptClear.measureInWindow((_x, top, _width, height) => {
        const [near, far] = [roomTop + roomHeight - top - height, roomTop + roomHeight - top];
        const covered = far > clearance && near < clearance + SPACE.sm + stackHeight;
        setRaised(covered ? { over: keptClear, bottom: Math.min(far, roomHeight - stackHeight - SPACE.lg) } : null);
      }),
    );
  }, [clearance, keptClear, stackHeight]);
  useEffect(place, [place]);

  const bottom = (raised && raised.over === keptClear ? raised.bottom : clearance) + SPACE.sm;
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.clear]}>
      <View ref={room} onLayout={place} style={[styles.room, styles.clear]}>
        <View
          onLayout={({ nativeEvent }) => setStackHeight(nativeEvent.layout.height)}
          style={[COLUMN, styles.stack, { bottom }]}
        >
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  clear: { pointerEvents: 'box-none' },
  room: { flex: 1 },
  stack: { position: 'absolute', gap: SPACE.sm, paddingHorizontal: SPACE.sm },
});
