import type { Edit } from '@svs/edit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PreviewEngine } from './engine/preview-engine';
import type { PreviewDraft } from './engine/scene';

/** Its functions never change. They belong to the JS thread, so a worklet must schedule them. */
export interface EditPlayer {
  playing: boolean;
  /** After `play`, it stands still until the picture really runs. */
  timeMs: SharedValue<number>;
  /** What it plays, as last stored. */
  draft: PreviewDraft;
  /** Loops the whole edit. */
  play(): void;
  pause(): void;
  /** Shows the exact frame. Call it as often as a finger moves. */
  seek(timeMs: number): void;
  /** Pauses at `endMs` unless it loops. */
  playRange(startMs: number, endMs: number, options?: { loop?: boolean }): void;
  setMuted(muted: boolean): void;
  /** Leaves out filters, effects and overlays, for "hold to compare". */
  showOriginal(shows: boolean): void;
  /** Shows an edit that is not stored, with no React render, until null or a changed draft. */
  tryEdit(edit: Edit | null): void;
  /** For `EditPreview` alone. */
  engine: PreviewEngine;
}

/** A player for `EditPreview`. It holds decoders only while its screen is in front. */
export function useEditPlayer({ edit, sources, sounds }: PreviewDraft): EditPlayer {
  const draft = useMemo(() => ({ edit, sources, sounds }), [edit, sources, sounds]);
  const [engine] = useState(() => new PreviewEngine(draft));
  const playing = useStore(engine.status, (status) => status.playing);

  useLayoutEffect(() => engine.setDraft(draft), [engine, draft]);

  useFocusEffect(
    useCallback(() => {
      engine.open();
      return () => engine.close();
    }, [engine]),
  );

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) =>
      state === 'active' ? engine.redraw() : engine.pause(),
    );
    return () => watch.remove();
  }, [engine]);

  return useMemo(() => {
    const { timeMs, play, pause, seek, playRange, setMuted, showOriginal, tryEdit } = engine;
    const controls = { play, pause, seek, playRange, setMuted, showOriginal, tryEdit };
    return { ...controls, playing, timeMs, draft, engine };
  }, [engine, playing, draft]);
}
