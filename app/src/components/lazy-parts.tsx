import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';

import { skiaReady } from '@/utils/skia-ready';

import { DarkStage } from './page';
import { LoadingState } from './screen-states';

type Loader<Props> = () => ComponentType<Props> | Promise<ComponentType<Props>>;

const LOADING_SCREEN = (
  <DarkStage>
    <LoadingState />
  </DarkStage>
);

/** A component whose code loads when it is first shown. */
export function whenNeeded<Props extends object>(
  load: Loader<Props>,
  fallback: ReactNode = LOADING_SCREEN,
) {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function WhenNeeded(props: Props) {
    return (
      <Suspense fallback={fallback}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

/**
 * The only way in to code that imports Skia. On the web that code breaks unless CanvasKit loads
 * first, and CanvasKit is too large for the feed or the plain camera to wait for.
 */
export const withSkia = <Props extends object>(load: Loader<Props>, fallback?: ReactNode) =>
  whenNeeded(() => skiaReady().then(load), fallback);
