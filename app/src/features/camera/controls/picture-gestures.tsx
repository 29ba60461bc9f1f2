import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DARK, RADIUS } from '@/constants/design-tokens';

import type { CameraAbilities, ViewPoint } from '../device/camera-types';

const RING_PT = 72;
const SWIPE_PT = 48;

interface PictureGesturesProps {
  abilities: CameraAbilities;
  zoom: SharedValue<number>;
  /** Zoom and focus still work during a take. */
  locked: boolean;
  onFocus(point: ViewPoint): void;
  onFlip(): void;
  onSwipe(steps: 1 | -1): void;
}

/** Tap to focus, double-tap to flip, pinch to zoom and swipe for the next filter. */
export function PictureGestures(props: PictureGesturesProps) {
  const { abilities, zoom, locked, onFocus, onFlip, onSwipe } = props;
  const { least, most } = abilities.zoom;
  const ringAt = useSharedValue<ViewPoint>({ x: 0, y: 0 });
  const ringShown = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .withTestId('pinch-picture')
    .onChange(({ scaleChange }) => zoom.set(clamp(zoom.get() * scaleChange, least, most)));
  const swipe = Gesture.Pan()
    .withTestId('swipe-picture')
    .enabled(!locked)
    .maxPointers(1)
    .activeOffsetX([-20, 20])
    .onEnd(({ translationX }, completed) => {
      if (!completed || Math.abs(translationX) < SWIPE_PT) return;
      scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap-picture')
    .enabled(abilities.flip && !locked)
    .numberOfTaps(2)
    .maxDelay(250)
    .onStart(() => scheduleOnRN(onFlip));
  const tap = Gesture.Tap()
    .withTestId('tap-picture')
    .enabled(abilities.focus)
    .onStart(({ x, y }) => {
      ringAt.set({ x, y });
      ringShown.set(withSequence(withTiming(1, { duration: 120 }), withDelay(700, withTiming(0))));
      scheduleOnRN(onFocus, { x, y });
    });

  const ring = useAnimatedStyle(() => ({
    opacity: ringShown.get(),
    transform: [
      { translateX: ringAt.get().x - RING_PT / 2 },
      { translateY: ringAt.get().y - RING_PT / 2 },
      { scale: 1.25 - ringShown.get() / 4 },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, swipe, Gesture.Exclusive(doubleTap, tap))}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.ring, ring]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_PT,
    height: RING_PT,
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: DARK.text,
    pointerEvents: 'none',
  },
});
