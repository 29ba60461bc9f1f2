import { editLengthMs, laneItemStretch, type Lane, type LaneItem, type Stretch } from '@svs/edit';

import type { Draft } from '@/features/drafts';

/** From the top, after the music's own row. */
export const LANE_ORDER: readonly Lane[] = ['overlays', 'effects', 'voiceOvers', 'soundEffects'];

export interface LaneRows {
  count: number;
  /** By lane, then by the item's index. */
  of: Record<Lane, number[]>;
}

/** What an item's bar covers. A sound effect's is as long as its sound. */
export function barStretch(item: LaneItem, videoMs: number, sounds: Draft['sounds']): Stretch {
  const { startMs, endMs } = laneItemStretch(item, videoMs);
  const soundMs = 'soundId' in item ? (sounds[item.soundId]?.durationMs ?? 0) : 0;
  return { startMs, endMs: Math.min(endMs + soundMs, videoMs) };
}

/** Gives each lane as few rows as keep its items from overlapping. */
export function laneRows({ edit, sounds }: Draft): LaneRows {
  const videoMs = editLengthMs(edit);
  const rows: LaneRows = {
    count: 1,
    of: { overlays: [], effects: [], voiceOvers: [], soundEffects: [] },
  };
  for (const lane of LANE_ORDER) {
    const filled: Stretch[][] = [];
    for (const item of edit[lane]) {
      const bar = barStretch(item, videoMs, sounds);
      const free = filled.findIndex((row) =>
        row.every(({ startMs, endMs }) => endMs <= bar.startMs || startMs >= bar.endMs),
      );
      const row = free === -1 ? filled.length : free;
      (filled[row] ??= []).push(bar);
      rows.of[lane].push(rows.count + row);
    }
    rows.count += filled.length;
  }
  return rows;
}
