import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../../constants/tokens';

/** A scroll or the keyboard can move the part that is kept clear, and neither tells the stage. */
const MEASURE_EVERY_MS = 200;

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
  const [raisedTo, setRaisedTo] = useState<number | null>(null);

  useEffect(() => {
    if (!keptClear || !stackHeight) return;
    const place = (): void =>
      room.current?.measureInWindow((_x, roomTop, _width, roomHeight) =>
        keptClear.measureInWindow((_x, top, _width, height) => {
          const topFromFoot = roomTop + roomHeight - top;
          const covered = topFromFoot > clearance && topFromFoot - height < clearance + SPACE.sm + stackHeight;
          setRaisedTo(covered ? Math.min(topFromFoot, roomHeight - stackHeight - SPACE.lg) : null);
        }),
      );
    place();
    const timer = setInterval(place, MEASURE_EVERY_MS);
    return () => clearInterval(timer);
  }, [clearance, keptClear, stackHeight]);

  const bottom = ((keptClear && raisedTo) ?? clearance) + SPACE.sm;
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.clear]}>
      <View ref={room} style={[styles.room, styles.clear]}>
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
