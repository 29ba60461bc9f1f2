import { editLengthMs, laneItemStretch, type Lane, type LaneItem, type Stretch } from '@svs/edit';

import type { Draft } from '@/features/drafts';

/** From the top, after the music's own row. */
export const LANE_ORDER: readonly Lane[] = ['overlays', 'effects', 'voiceOvers', 'soundEffects'];

export interface LaneRows {
  count: number;
  /** By lane, then by the item's index. */
  of: Record<Lane, number[]>;
}

/** The full length of an item's sound, if it has one. */
export function fileLengthMs(item: LaneItem, { sounds, sources }: Draft): number | undefined {
  if ('soundId' in item) return sounds[item.soundId]?.durationMs;
  return 'uri' in item ? sources[item.uri]?.durationMs : undefined;
}

export const barStretch = (item: LaneItem, videoMs: number, draft: Draft): Stretch =>
  laneItemStretch(item, videoMs, fileLengthMs(item, draft));

/** Gives each lane as few rows as keep its items from overlapping. */
export function laneRows(draft: Draft): LaneRows {
  const { edit } = draft;
  const videoMs = editLengthMs(edit);
  const rows: LaneRows = {
    count: 1,
    of: { overlays: [], effects: [], voiceOvers: [], soundEffects: [] },
  };
  for (const lane of LANE_ORDER) {
    const filled: Stretch[][] = [];
    for (const item of edit[lane]) {
      const bar = barStretch(item, videoMs, draft);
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
