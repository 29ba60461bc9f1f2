import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SPACE } from '@/constants/design-tokens';

import type { Track } from './track';

interface StickyLabelProps extends PropsWithChildren {
  track: Track;
  /** Of the bar that it names. */
  box: { left: number; width: number };
  style?: StyleProp<ViewStyle>;
}

/** Stays on screen while the start of its bar slides off to the left. */
export function StickyLabel({ track, box: { left, width }, style, children }: StickyLabelProps) {
  const { positionMs } = track;
  const { ptPerMs } = track.scale;
  const stuck = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, positionMs.get() * ptPerMs - left) }],
  }));
  return (
    <Animated.View
      style={[styles.label, { maxWidth: Math.max(SPACE.lg, width - SPACE.sm) }, style, stuck]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    pointerEvents: 'none',
  },
});
