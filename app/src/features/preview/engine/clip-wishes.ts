import { cueGain, LATE_FRAME_MS, type PlanSource, type SourceFacts } from '@svs/edit';

import type { Cue } from '../players/follower';
import { lapsAhead, type Playhead } from './playhead';
import type { Scene } from './scene';

/** What one player should be doing. */
export interface ClipWish extends Cue {
  key: string;
  uri: string;
  facts: SourceFacts | undefined;
}

/** A clip with footage to spare starts this long before its cut, unseen and silent. */
const RUN_UP_MS = 500;
/** A player takes about this long to get going, so one with no run-up is started this early. */
const START_UP_MS = 30;

export const playerKeyOf = (scene: Scene, segmentIndex: number, lap: number): string =>
  `${scene.appearances[segmentIndex]?.playerKey} ${lap}`;

/** Where a player stands to show the very frame of a source that the renderer picks. */
export function standingMs({ sources }: Pick<Scene, 'sources'>, source: PlanSource): number {
  const lastMs = (sources[source.uri]?.durationMs ?? Infinity) - 1;
  return Math.max(0, Math.min(lastMs, source.sourceMs + LATE_FRAME_MS));
}

/** The players that a paused frame needs. */
export const standingWishes = (scene: Scene, sources: PlanSource[], lap: number): ClipWish[] =>
  sources.map((source) => ({
    key: playerKeyOf(scene, source.segmentIndex, lap),
    uri: source.uri,
    facts: scene.sources[source.uri],
    fileMs: standingMs(scene, source),
    speed: 0,
    gain: 0,
  }));

/** The clips on show and then those to come, most pressing first. A key may repeat. */
export function* upcomingWishes(scene: Scene, playhead: Playhead): Generator<ClipWish> {
  for (const { lap, nowMs, fromMs } of lapsAhead(playhead)) {
    for (const [index, appearance] of scene.appearances.entries()) {
      if (appearance.untilMs <= fromMs || appearance.fromMs >= playhead.run.endMs) continue;
      const { segment, originMs } = appearance;
      const facts = scene.sources[segment.uri];
      const runUpFromMs = Math.max(appearance.fromMs, fromMs) - RUN_UP_MS;
      const fileMs = segment.startMs + (Math.max(nowMs, runUpFromMs) - originMs) * segment.speed;
      const isDue = nowMs >= runUpFromMs && fileMs >= -START_UP_MS * segment.speed;
      const key = playerKeyOf(scene, index, lap);
      yield {
        key,
        uri: segment.uri,
        facts,
        fileMs: Math.max(0, Math.min(fileMs, facts?.durationMs ?? Infinity)),
        speed: playhead.moving && isDue ? segment.speed : 0,
        gain: nowMs >= fromMs ? clipGain(scene, index, nowMs) : 0,
      };
    }
  }
}

/** Cut with the picture, not at the cue's own ends, which may lie half a frame from it. */
function clipGain({ sound, appearances }: Scene, index: number, timeMs: number): number {
  const { segment, originMs } = appearances[index]!;
  if (timeMs < originMs || timeMs >= (appearances[index + 1]?.originMs ?? Infinity)) return 0;
  const cue = sound.cues.find(({ role, key }) => role === 'clip' && key === segment.id);
  return cue ? cueGain(sound, cue, timeMs) : 0;
}
