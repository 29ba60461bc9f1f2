import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';

import { skiaReady } from '@/utils/skia-ready';

import { DarkStage } from './page';
import { LoadingState } from './screen-states';

const LOADING_SCREEN = (
  <DarkStage>
    <LoadingState />
  </DarkStage>
);

/**
 * The only way in to code that imports Skia. On the web that code breaks unless CanvasKit loads
 * first, and CanvasKit is too large for the feed to wait for.
 */
export function withSkia<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = LOADING_SCREEN,
) {
  const Loaded = lazy(async () => ({ default: await skiaReady().then(load) }));
  return function WithSkia(props: Props) {
    return (
      <Suspense fallback={fallback}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
