import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { IconName } from '../../constants/icons';
import { COLUMN, SPACE } from '../../constants/tokens';
import { usePalette } from '../../hooks/look/usePalette';
import { Icon } from '../common/Icon';
import { Words } from '../common/Words';

export const SLIDE_MS = 180;
const SLIDE = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };
const SLOP = 12;
const FAR_ENOUGH = 96;
const LEAST_FLICK = 40;
/** How far ahead, in seconds, the finger's speed is counted. */
const THROW_S = 0.08;
/** A browser does work for every transformed row in each frame, even at zero. */
const PLAIN_AT_REST = Platform.OS === 'web';

export type Side = 'right' | 'left';

export interface SwipeFace {
  label: string;
  icon: IconName;
  ground: 'green' | 'blue';
}

export interface SwipeRowProps {
  /** The item in the row. A list reuses rows, so every callback names the item that was touched. */
  id: string;
  enabled: boolean;
  /** What each swipe uncovers. A swipe right sends the row away, and with no `right` it stays put. */
  right: SwipeFace | null;
  left: SwipeFace;
  /** The row's own, for what lies under it. */
  corners: ViewStyle;
  onGrab: (id: string) => void;
  /** The row is at rest again once `putBack` is called. */
  onRelease: (id: string, side: Side | null, putBack: () => void) => void;
  children: ReactNode;
}

export function SwipeRow(props: SwipeRowProps): ReactElement {
  const { id, enabled, right, left, corners, onGrab, onRelease, children } = props;
  const offset = useSharedValue(0);
  const heading = useSharedValue<Side | null>(null);
  const [uncovered, setUncovered] = useState<{ id: string; side: Side } | null>(null);
  const goesRight = right !== null;

  useLayoutEffect(() => {
    offset.set(0);
  }, [id, offset]);

  const pan = useMemo(() => {
    const uncover = (side: Side | null): void => setUncovered(side && { id, side });
    function putBack(): void {
      offset.set(0);
      uncover(null);
    }
    function release(side: Side | null): void {
      onRelease(id, side, putBack);
      if (side && Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    }

    return Gesture.Pan()
      .withTestId(`swipe-${id}`)
      .enabled(enabled)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onStart(() => {
        heading.set(null);
        scheduleOnRN(onGrab, id);
      })
      .onUpdate(({ translationX }) => {
        offset.set(goesRight ? translationX : Math.min(translationX, 0));
        const side = translationX > 0 ? 'right' : 'left';
        if (side !== heading.get()) scheduleOnRN(uncover, side);
        heading.set(side);
      })
      .onEnd(({ translationX, velocityX }, completed) => {
        const thrown = Math.sign(translationX) * (translationX + velocityX * THROW_S);
        const meant = completed && Math.abs(translationX) >= LEAST_FLICK && thrown >= FAR_ENOUGH;
        const side = !meant ? null : translationX < 0 ? 'left' : goesRight ? 'right' : null;
        scheduleOnRN(release, side);
        offset.set(withTiming(side === 'right' ? COLUMN.maxWidth : 0, SLIDE));
      });
  }, [id, enabled, goesRight, onGrab, onRelease, offset, heading]);

  const slid = useAnimatedStyle(() => ({
    transform: offset.get() || !PLAIN_AT_REST ? [{ translateX: offset.get() }] : [],
  }));
  const side = uncovered?.id === id ? uncovered.side : null;
  const face = side && props[side];

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      {/* A phone ends the row's press when the swipe starts. A browser does once the touch is taken from it. */}
      <View collapsable={false} onMoveShouldSetResponder={() => side !== null} style={styles.track}>
        {face && <Underlay {...face} style={[corners, face === left && styles.atEnd]} />}
        <Animated.View style={slid}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

function Underlay({ label, icon, ground, style }: SwipeFace & { style: StyleProp<ViewStyle> }): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.underlay, style, { backgroundColor: palette[ground] }]}>
      <Icon name={icon} size={22} tone="onFill" />
      <Words variant="label" weight="semibold" tone="onFill">
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: SPACE.lg },
  underlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.lg,
    right: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  atEnd: { flexDirection: 'row-reverse' },
});
