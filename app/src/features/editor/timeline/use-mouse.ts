import type { Ref } from 'react';
import type { View } from 'react-native';

export interface WheelActions {
  slideBy(points: number): void;
  zoomBy(factor: number): void;
}

/** Gives the ref for the timeline's frame. Only a browser needs one. */
export const useMouse: (actions: WheelActions) => Ref<View> = () => null;
