import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { stepperProps } from '@/components/stepper-props';

import { useGestureMemory } from './use-gesture-memory';

const SLOP_PT = 3;
/** How far a screen reader's swipe or an arrow key moves an edge. */
export const STEP_MS = 100;

export interface GripActions {
  /** Positions are across the window, since the dragged view itself moves. */
  onBegin(x: number): void;
  onMove(x: number): void;
  onEnd(): void;
  onStep(direction: 1 | -1): void;
}

interface GripProps extends PropsWithChildren {
  label: string;
  readout: string;
  actions: GripActions;
  style: StyleProp<ViewStyle>;
}

/** Something dragged sideways, which a screen reader or the arrow keys move in steps. */
export function Grip({ label, readout, actions, style, children }: GripProps) {
  const touchedX = useGestureMemory(0);
  const drag = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SLOP_PT, SLOP_PT])
    .onBegin(({ absoluteX }) => touchedX.keep(absoluteX))
    .onStart(({ absoluteX }) => {
      actions.onBegin(touchedX.recall());
      actions.onMove(absoluteX);
    })
    .onUpdate(({ absoluteX }) => actions.onMove(absoluteX))
    .onEnd(() => actions.onEnd());
  return (
    <GestureDetector gesture={drag}>
      <View {...stepperProps(label, readout, actions.onStep)} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
