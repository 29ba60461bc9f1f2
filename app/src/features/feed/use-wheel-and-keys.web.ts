import { useEffect, useEffectEvent } from 'react';

import type { UseWheelAndKeys } from './use-wheel-and-keys';

const KEY_STEPS: Record<string, 1 | -1> = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };
const LEAST_WHEEL_PX = 4;
/** A trackpad coasts on after a flick, so one unbroken run of wheel events turns one page. */
const WHEEL_REST_MS = 150;

export const useWheelAndKeys: UseWheelAndKeys = (frame, listening, turn) => {
  const onTurn = useEffectEvent(turn);
  useEffect(() => {
    if (!listening) return;
    let lastWheelAt = -Infinity;
    const onWheel = ({ deltaY, timeStamp, ctrlKey }: WheelEvent) => {
      if (ctrlKey || Math.abs(deltaY) < LEAST_WHEEL_PX) return;
      if (timeStamp - lastWheelAt > WHEEL_REST_MS) onTurn(deltaY > 0 ? 1 : -1);
      lastWheelAt = timeStamp;
    };
    const onKey = ({ key, repeat }: KeyboardEvent) => {
      const step = KEY_STEPS[key];
      if (step && !repeat) onTurn(step);
    };
    const element = frame.current as HTMLElement | null;
    const stop = new AbortController();
    element?.addEventListener('wheel', onWheel, { passive: true, signal: stop.signal });
    window.addEventListener('keydown', onKey, { signal: stop.signal });
    return () => stop.abort();
  }, [frame, listening]);
};
