import type { RefObject } from 'react';
import type { View } from 'react-native';

export type UseWheelAndKeys = (
  frame: RefObject<View | null>,
  listening: boolean,
  turn: (step: 1 | -1) => void,
) => void;

/** A phone has neither. */
export const useWheelAndKeys: UseWheelAndKeys = () => undefined;
